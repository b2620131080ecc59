import {range} from 'es-toolkit';
import {drawPage, pickName} from './drawing';

const PRODUCTS = [
  'Coffee',
  'Bread',
  'Notebook',
  'Orange juice',
  'Batteries',
  'Rice 5kg',
  'Soap',
  'Safety pin',
];

function drawReceipt(random) {
  const pickPrice = () =>
    random.fillPattern(random.pickItem(['#.##', '1#.#0', '#,##']));
  const cardLine = random.fillPattern(
    random.pickItem([
      '************####',
      '**** **** **** ####',
      '4#####******####',
    ]),
  );
  return drawPage(random, 'paper', [
    {text: 'SAMPLE STORE', isTitle: true},
    random.fillPattern('1#/0#/202#  1#:4#'),
    `${random.pickItem(['Receipt', 'Invoice no', 'Ref', 'Tax ID'])} ${random.fillPattern(random.pickItem(['4###############', '############', '####-####-####']))}`,
    ...random
      .pickItems(PRODUCTS, random.getInteger(1, 4))
      .flatMap(product => [
        random.flipCoin(0.3) && random.fillPattern('#############'),
        [product, pickPrice()],
      ]),
    [random.pickItem(['TOTAL', 'SUMME', 'IMPORTE', '合计']), pickPrice()],
    `${random.pickItem(['VISA', 'MASTERCARD', 'DEBIT', 'CREDIT CARD'])} ${cardLine}`,
    random.flipCoin(0.4) && `EXP ${random.fillPattern('0#/2#')}`,
    random.flipCoin() &&
      random.pickItem([
        'PIN VERIFIED',
        'APPROVED',
        'CARDHOLDER COPY',
        'Thank you',
      ]),
    random.flipCoin(0.4) && {
      text: random.fillPattern('#### #### #### ####'),
      isMono: true,
    },
  ]);
}

function drawShippingLabel(random) {
  const number = random.fillPattern(
    random.pickItem([
      '9400 #### #### #### #### ##',
      '#### #### ####',
      '#### #### #### ####',
      '1Z XXX XXX ## #### ####',
      '4###############',
    ]),
  );
  return drawPage(random, random.pickItem(['paper', 'screen']), [
    {
      text: random.pickItem([
        'Sample Post',
        'PRIORITY MAIL',
        'Out for delivery',
        'Example Parcel',
      ]),
      isTitle: true,
    },
    ['Ship to', pickName(random)],
    `${random.fillPattern('##')} Example Street`,
    random.pickItem([
      'Tracking number',
      'TRACKING #',
      'Sendungsnummer',
      'Número de seguimiento',
      '运单号',
    ]),
    {text: number, isMono: true},
    random.flipCoin() && `Expected ${random.fillPattern('0#/1#')}`,
  ]);
}

function drawNumberPage(random) {
  const createRows = random.pickItem([
    () => [
      'About phone',
      ['IMEI', random.fillPattern('35#############')],
      ['Serial number', random.fillPattern('XXXXXXXXXX')],
    ],
    () => [
      'Bank transfer',
      pickName(random),
      'IBAN',
      random.fillPattern('DE## #### #### #### #### ##'),
    ],
    () => [
      'Results',
      ['2021', '2022', '2023', '2024'],
      ...range(4).map(() => range(4).map(() => random.fillPattern('####'))),
    ],
    () => [
      'Timetable',
      ...range(5).map(() => random.fillPattern('0#15 1#30 1#45 2100')),
    ],
    () => ['Sales by year', '2019   2020   2021   2022'],
    () => [
      pickName(random),
      'Sample Bank',
      random.fillPattern('Tel 0### #### ####'),
      'sample@example.com',
    ],
    () => [
      'Meter',
      random.fillPattern('########'),
      random.fillPattern('#### #### ##'),
    ],
    () => [
      'Sample Bank',
      'Credit card',
      ...range(4).map(() => [
        random.fillPattern('0#/1#'),
        random.pickItem(PRODUCTS),
        random.fillPattern('-1#.##'),
      ]),
    ],
  ]);
  return drawPage(random, random.pickItem(['paper', 'screen']), createRows());
}

function drawTravelBooking(random) {
  const pickDate = () => random.fillPattern('1#.0#.202#');
  return drawPage(random, random.pickItem(['paper', 'screen']), [
    {
      text: random.pickItem([
        'Booking confirmed',
        'Your appointment',
        'Itinerary',
        'Hotel reservation',
      ]),
      isTitle: true,
    },
    [random.pickItem(['Surname', 'Guest', 'Passenger']), pickName(random)],
    [random.pickItem(['Arrival', 'Check-in', 'Date']), pickDate()],
    [random.pickItem(['Departure', 'Check-out', 'Date of issue']), pickDate()],
    ['Reference', random.fillPattern('AA######')],
    random.pickItem([
      'Please bring your passport',
      'Passport office, desk 4',
      'Passport required',
    ]),
  ]);
}

function drawSignedLetter(random) {
  return drawPage(random, 'paper', [
    {
      text: random.pickItem(['Sample Bank', 'Example Ltd', 'Musterbank']),
      isTitle: true,
    },
    `${random.pickItem(['Ref.', 'Period', 'Page'])} ${random.fillPattern('0#/2#')}`,
    ...random.pickItems(SENTENCES, 3),
    random.pickItem([
      'Authorized signature',
      'Unterschrift',
      'Firma autorizada',
    ]),
  ]);
}

const SENTENCES = [
  'A strong password is long and is never used for more than one account.',
  'Your passport must be valid for six months after the date of arrival.',
  'We accept Visa, Mastercard and most other debit and credit cards.',
  'Anyone who has your recovery phrase can take the funds in your wallet.',
  'The form asks for your surname, nationality and date of birth.',
  'The bank will never ask you for your PIN or security code by phone.',
  'Free Wi-Fi is available in every room; ask at reception for the password.',
  'The museum opens at ten and closes early on public holidays.',
];
const CODE_LINES = [
  '<<<<<<< HEAD',
  'cout << total << endl;',
  'password = read_input()',
  'if (password.length < 8) {',
  'const MASK = FLAG_A<<2 | FLAG_B<<4;',
  '>>>>>>> feature',
  'return user.password;',
];
const SIGNS = [
  'OPEN 24/7',
  'PASSPORT CONTROL',
  'Free WiFi',
  'VISA accepted here',
  'SALE 12/24',
  'Platform 9',
  'BANK STREET',
  'Best before 08/27',
  'Passport photos',
  'Happy birthday',
];

export const EVERYDAY_TEMPLATES = [
  {name: 'receipt', type: null, count: 40, draw: drawReceipt},
  {name: 'travel booking', type: null, count: 15, draw: drawTravelBooking},
  {name: 'signed letter', type: null, count: 10, draw: drawSignedLetter},
  {name: 'shipping label', type: null, count: 25, draw: drawShippingLabel},
  {name: 'page of numbers', type: null, count: 40, draw: drawNumberPage},
  {
    name: 'article',
    type: null,
    count: 10,
    draw: random =>
      drawPage(
        random,
        'screen',
        random.pickItems(SENTENCES, random.getInteger(2, 6)),
      ),
  },
  {
    name: 'source code',
    type: null,
    count: 10,
    draw: random => drawPage(random, 'screen', random.pickItems(CODE_LINES, 5)),
  },
  {
    name: 'sign',
    type: null,
    count: 25,
    draw: random =>
      drawPage(
        random,
        'paper',
        random.pickItems(SIGNS, 2).map(text => ({text, isTitle: true})),
      ),
  },
];
