// Comma-separated phrases in en, es, pt, fr, de, it, nl, pl, tr, id, vi and zh.

export const CARD_BRAND_PATTERN =
  /\b(?:v[i1l]sa|amex|jcb|elo|troy|rupay|napas|discover|maestro|cirrus|v ?pay)\b|master ?car|american ?express|union ?pay|diners|girocard|银联/;

export const CARD_PHRASES = `debit, credit, cardholder, cardmember, member since, card number, name on card, platinum,
  bank, banco, banque, banca, titular, titulaire, titolare, karteninhaber, kartennummer, kreditkarte, kaarthouder,
  numéro de carte, número de tarjeta, número do cartão, numero carta, numer karty, kart numarası, nomor kartu, số thẻ,
  银行, 信用卡, 借记卡, 储蓄卡, 卡号`;

export const CARD_EXPIRY_PHRASES = `valid, thru, expir, exp date, exp end, month year, vence, válid, gültig, scadenza,
  geldig, ważna do, son kullanma, berlaku, hết hạn, 有效期`;

export const CARD_BACK_PHRASES = `authorized signature, unless signed, cardholder agreement, this card is issued,
  pursuant to, lost or stolen, firma autorizada, assinatura autorizada, signature autorisée, unterschrift,
  firma del titolare, handtekening, podpis posiadacza, yetkili imza, tanda tangan, chữ ký, 持卡人签名`;

export const SECURITY_CODE_PATTERN =
  /(?:\b(?:cv[vc]2?|cw2?|cid|csc)|security code|codigo de segur\w+|cryptogramme|prufnummer|安全码)\W{0,3}\d{3,4}\b/;

export const RECEIPT_PHRASES = `total, receipt, invoice, cashier, change, approved, approval, auth code, terminal, merchant,
  thank you, amount, factura, recibo, importe, montant, facture, summe, betrag, mwst, totale, totaal, paragon, toplam,
  jumlah, hóa đơn, 合计, 金额, 小票, 商户`;

export const OTHER_NUMBER_PHRASES = `tracking, shipment, ship to, delivery, parcel, postage, usps, fedex, seguimiento,
  sendung, colis, 快递, 运单, loyalty, reward, points, club, membership, frequent flyer, library, gift card, voucher, coupon,
  fidélité, fidelidad, kundenkarte, puntos, punkte, 会员, 积分, boarding, flight, ticket, imei, serial, iccid, isbn, iban,
  order n, insurance, product key, reference`;
