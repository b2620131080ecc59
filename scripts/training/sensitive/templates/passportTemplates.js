import {
  createDocument,
  drawCurves,
  drawPage,
  drawRectangle,
  drawText,
  MONO_FONTS,
  pickColor,
  pickName,
  TEXT_FONTS,
} from './drawing';
import {
  LABEL_SETS,
  DATE_FORMATS,
  pickDate,
  createHolder,
  createZoneLines,
} from './passportData';

function drawFields(random, fields, font) {
  const labelStyle = {
    size: random.getInteger(12, 18),
    font,
    fill: pickColor(random, 20, 45),
  };
  const valueStyle = {
    size: random.getInteger(21, 26),
    font: random.pickItem([font, ...MONO_FONTS]),
    fill: '#151515',
    isBold: random.flipCoin(),
  };
  return fields.map(([label, value, column, row]) => [
    drawText(label, 310 + column * 340, 105 + row * 60, labelStyle),
    drawText(value, 310 + column * 340, 132 + row * 60, valueStyle),
  ]);
}

function drawPortrait(random) {
  return [
    drawRectangle(40, 170, 235, 310, {fill: pickColor(random, 65, 85)}),
    '<ellipse cx="158" cy="310" rx="70" ry="92" fill="#8a7668"/>',
  ];
}

function drawPassport(random, {zoneLineCount, firstVisibleY = 0}) {
  const holder = createHolder(random);
  const localLabels = random.pickItem(LABEL_SETS);
  const secondLabels =
    localLabels === LABEL_SETS[0] ? LABEL_SETS[1] : LABEL_SETS[0];
  const isBilingual =
    random.flipCoin(0.7) || localLabels === LABEL_SETS[LABEL_SETS.length - 1];
  const labels = localLabels.map((label, index) =>
    isBilingual ? `${label} / ${secondLabels[index]}` : label,
  );
  const formatDate = random.pickItem(DATE_FORMATS);
  const font = random.pickItem(TEXT_FONTS);
  const titleStyle = {
    size: 26,
    font,
    fill: pickColor(random, 15, 35),
    isBold: true,
  };
  const zoneStyle = {
    size: 32,
    font: random.pickItem(MONO_FONTS.slice(0, 2)),
    fill: '#111',
    spacing: 0.5,
  };
  const fields = [
    ['Type      Code', `P     ${holder.country}`, 0, 0],
    [labels[2], holder.number, 1, 0],
    [labels[3], holder.surname, 0, 1],
    [labels[4], holder.givenNames, 0, 2],
    [labels[5], 'UTOPIAN', 0, 3],
    [labels[6], formatDate(holder.birthDate), 0, 4],
    [labels[7], holder.sex, 1, 4],
    [labels[8], 'SAMPLE CITY', 1, 5],
    [labels[9], formatDate(holder.issueDate), 0, 5],
    [labels[10], formatDate(holder.expiryDate), 0, 6],
    [labels[11], 'SAMPLE OFFICE', 1, 6],
  ];
  const height = 550 + 62 * zoneLineCount - firstVisibleY;
  return createDocument(
    {width: 1020, height, fill: pickColor(random, 80, 95), radius: 20},
    [
      `<g transform="translate(0 ${-firstVisibleY})">`,
      drawCurves(random, {
        width: 1020,
        height: 550,
        count: 40,
        strokeWidth: 1.2,
      }),
      drawText(localLabels[0], 310, 55, titleStyle),
      [localLabels[1], secondLabels[1]].map((title, index) =>
        drawText(title.toUpperCase(), 45, 95 + 32 * index, titleStyle),
      ),
      drawPortrait(random),
      drawFields(random, fields, font),
      createZoneLines(random, holder)
        .slice(0, zoneLineCount)
        .map((line, index) => drawText(line, 40, 590 + 55 * index, zoneStyle)),
      '</g>',
    ],
  );
}

function drawOtherIdentityCard(random) {
  const holder = createHolder(random);
  const formatDate = random.pickItem(DATE_FORMATS);
  const font = random.pickItem(TEXT_FONTS);
  const title = random.pickItem([
    'STUDENT CARD',
    'EMPLOYEE BADGE',
    'HEALTH INSURANCE',
    'DRIVING LICENCE',
    'FISHING PERMIT',
    'SEASON TICKET',
  ]);
  const fields = [
    [random.pickItem(['Surname', 'Name']), holder.surname, 0, 0],
    ['First name', holder.givenNames, 0, 1],
    ['Date of birth', formatDate(holder.birthDate), 0, 2],
    ['Number', holder.number, 0, 3],
    [
      random.pickItem(['Valid until', 'Date of expiry']),
      formatDate(pickDate(random, 2024, 2032)),
      0,
      4,
    ],
  ];
  return createDocument(
    {width: 860, height: 540, fill: pickColor(random, 75, 95), radius: 28},
    [
      drawText(title, 40, 60, {size: 36, font, fill: '#223', isBold: true}),
      drawPortrait(random),
      drawFields(random, fields, font),
    ],
  );
}

function drawBlankTravelForm(random) {
  const labels = random.pickItem(LABEL_SETS.slice(0, -1));
  const title = random.pickItem([
    'Visa application',
    'Passenger details',
    'Arrival card',
    'Guest registration',
    labels[1],
  ]);
  const fieldRows = random
    .pickItems(labels.slice(2), random.getInteger(4, 9))
    .map(label => [label, {text: '', isBoxed: true}]);
  return drawPage(random, random.pickItem(['screen', 'paper']), [
    {text: title, isTitle: true},
    ...fieldRows,
  ]);
}

function drawBoardingPass(random) {
  const formatDate = random.pickItem(DATE_FORMATS);
  return drawPage(random, random.pickItem(['screen', 'paper']), [
    {
      text: random.pickItem([
        'BOARDING PASS',
        'Tarjeta de embarque',
        'Bordkarte',
        '登机牌',
        'E-ticket',
      ]),
      isTitle: true,
    },
    ['Passenger', pickName(random)],
    [
      `Flight ${random.fillPattern('AA ####')}`,
      formatDate(pickDate(random, 2019, 2027)),
    ],
    [
      random.fillPattern('AAA'),
      random.fillPattern('AAA'),
      `Seat ${random.fillPattern('##A')}`,
    ],
    [
      `Gate ${random.fillPattern('A##')}`,
      `Departure ${random.fillPattern('1#:3#')}`,
    ],
    {
      text: random.fillPattern(
        random.pickItem(['### ##########', '#### #### #### ##', 'XXXXXX']),
      ),
      isMono: true,
    },
    random.flipCoin() && 'Have your passport ready at the gate',
    random.flipCoin(0.3) && ['Nationality', 'UTOPIAN'],
  ]);
}

export const PASSPORT_TEMPLATES = [
  {
    name: 'passport page',
    type: 'passport',
    count: 65,
    draw: random => drawPassport(random, {zoneLineCount: 2}),
  },
  {
    name: 'passport without zone',
    type: 'passport',
    count: 45,
    draw: random => drawPassport(random, {zoneLineCount: 0}),
  },
  {
    name: 'passport, cropped',
    type: 'passport',
    count: 30,
    draw: random =>
      drawPassport(random, {
        zoneLineCount: random.getInteger(1, 2),
        firstVisibleY: random.getInteger(330, 510),
      }),
  },
  {
    name: 'other identity card',
    type: null,
    count: 20,
    draw: drawOtherIdentityCard,
  },
  {name: 'blank travel form', type: null, count: 20, draw: drawBlankTravelForm},
  {name: 'boarding pass', type: null, count: 20, draw: drawBoardingPass},
];
