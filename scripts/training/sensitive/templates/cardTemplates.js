import {
  createDocument,
  drawCurves,
  drawPage,
  drawRectangle,
  drawText,
  MONO_FONTS,
  pickName,
  TEXT_FONTS,
} from './drawing';
import {
  ISSUERS,
  PRODUCTS,
  EXPIRY_LABELS,
  CARD_SIZE,
  createCard,
  pickCardStyle,
  createMaskedCard,
} from './cardData';
import {drawLoyaltyCard} from './loyaltyCard';

function drawEmbossedText(text, x, y, style) {
  return [
    drawText(text, x + 2, y + 2, {...style, fill: '#0009'}),
    drawText(text, x - 1, y - 1, {...style, fill: '#fffc'}),
    drawText(text, x, y, style),
  ];
}

function drawFront(random, card) {
  const {background, style} = pickCardStyle(random);
  const isEmbossed = random.flipCoin();
  const drawDetail = isEmbossed ? drawEmbossedText : drawText;
  const detailStyle = {
    ...style,
    font: random.pickItem(
      isEmbossed ? MONO_FONTS : [...MONO_FONTS, ...TEXT_FONTS],
    ),
    ...(isEmbossed && {
      fill: random.pickItem(['#ccc', '#d8c48a', style.fill, background]),
    }),
  };
  const number = card.number.replaceAll(' ', random.pickItem([' ', ' ', '  ']));
  return createDocument({...CARD_SIZE, fill: background}, [
    drawCurves(random, {
      ...CARD_SIZE,
      count: random.getInteger(0, 8),
      strokeWidth: random.getInteger(2, 70),
    }),
    random.flipCoin(0.8) &&
      drawText(random.pickItem(ISSUERS), 50, 85, {
        ...style,
        size: 44,
        isBold: true,
      }),
    drawText(random.pickItem(PRODUCTS), 810, 140, {...style, anchor: 'end'}),
    drawRectangle(90, 165, 115, 88, {fill: '#cdb266', radius: 14}),
    drawDetail(number, 60, 335, {
      ...detailStyle,
      size: Math.min(60, 1150 / number.length),
    }),
    random.flipCoin(0.85) && [
      random
        .pickItem(EXPIRY_LABELS)
        .split(' ')
        .map((word, index) =>
          drawText(word, 300, 388 + 17 * index, {...style, size: 15}),
        ),
      drawDetail(card.expiry, 375, 408, {...detailStyle, size: 36}),
    ],
    random.flipCoin(0.85) && drawDetail(pickName(random), 60, 480, detailStyle),
    random.flipCoin(0.65) &&
      drawText(card.brand, 820, 500, {
        ...style,
        size: card.brand.length > 8 ? 26 : 56,
        isBold: true,
        anchor: 'end',
      }),
  ]);
}

function drawBack(random) {
  const card = createCard(random);
  const {background, style} = pickCardStyle(random);
  const smallStyle = {...style, size: random.getInteger(16, 21)};
  const hasNumber = random.flipCoin(0.6);
  const signatureLabel = random.pickItem([
    'AUTHORIZED SIGNATURE - NOT VALID UNLESS SIGNED',
    'Authorised signature',
    'FIRMA AUTORIZADA',
    '持卡人签名',
  ]);
  return createDocument({...CARD_SIZE, fill: background}, [
    drawText('Customer service 555 0100', 40, 34, smallStyle),
    drawRectangle(0, 55, 860, 105, {fill: '#161616'}),
    drawRectangle(40, 190, 580, 70, {fill: '#f2f0e8'}),
    drawText(
      `${random.flipCoin() ? card.number.slice(-4) : ''} ${card.securityCode}`,
      605,
      238,
      {...style, fill: '#111', anchor: 'end'},
    ),
    (!hasNumber || random.flipCoin()) &&
      drawText(signatureLabel, 40, 288, smallStyle),
    hasNumber && [
      drawText(card.number, 40, 360, {...style, size: 42}),
      drawText(
        `${random.pickItem(EXPIRY_LABELS)} ${card.expiry}     ${random.pickItem(['CVV', 'CVC'])} ${card.securityCode}`,
        40,
        412,
        style,
      ),
    ],
    random.flipCoin(0.7) &&
      drawText(
        `This card is issued by Sample Bank pursuant to a license from ${card.brand}.`,
        40,
        470,
        smallStyle,
      ),
    random.flipCoin() &&
      drawText(
        'If lost or stolen, call the number above.',
        40,
        498,
        smallStyle,
      ),
  ]);
}

function drawUprightCard(random) {
  const card = createCard(random);
  const {background, style} = pickCardStyle(random);
  return createDocument(
    {width: 540, height: 860, radius: 32, fill: background},
    [
      drawText(random.pickItem(ISSUERS), 50, 90, {
        ...style,
        size: 40,
        isBold: true,
      }),
      card.number
        .split(' ')
        .map((group, index) =>
          drawText(group, 50, 280 + 70 * index, {...style, size: 54}),
        ),
      drawText(
        `${random.pickItem(EXPIRY_LABELS)} ${card.expiry}`,
        50,
        640,
        style,
      ),
      drawText(pickName(random), 50, 700, style),
      drawText(card.brand, 490, 800, {...style, isBold: true, anchor: 'end'}),
    ],
  );
}

function drawCardDetails(random, card) {
  const labels = random.pickItem([
    ['Card number', 'Expiry date', 'CVV'],
    ['Número de tarjeta', 'Vence', 'CVC'],
    ['Kartennummer', 'Gültig bis', 'Prüfnummer'],
    ['卡号', '有效期', '安全码'],
  ]);
  return drawPage(random, random.pickItem(['screen', 'screen', 'note']), [
    {
      text: random.pickItem([
        'Card details',
        'Virtual card',
        'Payment method',
        card.brand,
      ]),
      isTitle: true,
    },
    labels[0],
    random.flipCoin(0.7) ? card.number : card.number.replaceAll(' ', ''),
    [labels[1], card.expiry],
    card.securityCode !== null && [labels[2], card.securityCode],
    random.flipCoin() && pickName(random),
  ]);
}

export const CARD_TEMPLATES = [
  {
    name: 'card front',
    type: 'card',
    count: 100,
    draw: random => drawFront(random, createCard(random)),
  },
  {name: 'card back', type: 'card', count: 35, draw: drawBack},
  {name: 'upright card', type: 'card', count: 15, draw: drawUprightCard},
  {
    name: 'card details',
    type: 'card',
    count: 20,
    draw: random => drawCardDetails(random, createCard(random)),
  },
  {
    name: 'masked card details',
    type: null,
    count: 20,
    draw: random => drawCardDetails(random, createMaskedCard(random)),
  },
  {name: 'loyalty card', type: null, count: 40, draw: drawLoyaltyCard},
];
