// Comma-separated phrases in en, es, pt, fr, de, it, nl, pl, tr, id, vi and zh.

export const PASSPORT_TITLES = `passport, pasaporte, passaporte, passeport, reisepass, passaporto, paspoort, paszport,
  pasaport, paspor, travel document, hộ chiếu, 护照, 護照, 旅券`;

export const PASSPORT_FIELDS = {
  surname:
    'surname, apellido, apelido, sobrenome, nachname, cognome, achternaam, nazwisko, soyadı, nama lengkap, họ và tên, 姓名',
  givenNames:
    'given name, nombres, nome próprio, prénoms, vorname, voornamen, imiona',
  nationality: `nationality, nacionalidad, nationalité, staatsangehörigkeit, cittadinanza, obywatelstwo, uyruğu,
    kewarganegaraan, quốc tịch, 国籍`,
  birthDate: `date of birth, fecha de nacimiento, data de nascimento, date de naissance, geburtstag, geburtsdatum,
    data di nascita, geboortedatum, data urodzenia, doğum tarihi, tgl lahir, tanggal lahir, ngày sinh, 出生日期`,
  birthPlace: `place of birth, lugar de nacimiento, local de nascimento, naturalidade, lieu de naissance, geburtsort,
    luogo di nascita, geboorteplaats, miejsce urodzenia, doğum yeri, tempat lahir, nơi sinh, 出生地`,
  sex: 'sexe, sexo, geschlecht, sesso, geslacht, płeć, cinsiyeti, kelamin, giới tính, 性别',
  issueDate: `date of issue, fecha de expedición, data de emissão, data de expedição, date de délivrance,
    ausstellungsdatum, data di rilascio, datum van afgifte, data wydania, düzenleme tarihi, tgl pengeluaran, ngày cấp,
    签发日期`,
  expiryDate: `date of expiry, date of expiration, fecha de caducidad, válido até, date d'expiration, gültig bis,
    data di scadenza, geldig tot, data upływu ważności, geçerlilik tarihi, tgl habis berlaku, có giá trị đến, 有效期至`,
  authority: `authority, autoridad, autorité, behörde, autorità, instantie, organ wydający, düzenleyen makam,
    kantor yang mengeluarkan, cơ quan cấp, 签发机关`,
  documentNumber: `passport no, passport number, pasaporte no, passeport no, pass nr, passaporto n, documentnummer,
    numer paszportu, pasaport no, no paspor, số hộ chiếu, 护照号`,
  issuingState: `country code, issuing state, issuing country, code du pays, código del país, codice paese, ülke kodu,
    kode negara, 国家码`,
  signature: `holder's signature, signature of bearer, signature du titulaire, firma del titular, assinatura do titular,
    unterschrift des inhabers, podpis posiadacza, 持照人签名`,
};

export const STATE_TITLES = `republic, république, republik, repubblica, rzeczpospolita, cumhuriyeti, kingdom, koninkrijk,
  reino de, united states, federation, european union, unión europea, cộng hòa, 共和国`;

export const OTHER_DOCUMENT_PHRASES = `boarding, flight, departure, passenger, booking, reservation, appointment, check-in, itinerary, embarque,
  bordkarte, imbarco, instapkaart, 登机, 航班, application, applicant, please, requirements, antrag, solicitud, formulaire,
  申请, driving licence, driver license, driver's license, permis de conduire, führerschein, 驾驶证, curriculum vitae,
  education, experience, patient, certificate, insurance, employee, student`;
