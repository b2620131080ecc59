import {classifyLines} from '../../support/ocrRows';

const onDarkCard = text => ({
  text,
  height: 56,
  brightness: 0.3,
  saturation: 0.3,
});

const PHRASE =
  'ozone drill grab fiber curtain grace pudding thank cruise elder eight picnic'.split(
    ' ',
  );
const BACKUP_CODES = [
  '4821 9034',
  '7719 2280',
  '1093 5567',
  '6640 8812',
  '3358 0471',
  '9926 1745',
];

test.each([
  [
    'a whole zone',
    [
      'P<UTOSPECIMEN<<SAMPLE<<<<<<<<<<<<<<<<<<<<<<<',
      'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
    ],
    'machineReadableZone',
  ],
  [
    'a zone with lost fillers and misread digits',
    ['P<UTOSPECIMEN<<SAMPLE<<<', 'L898902C36UT074O8I22F12O4159ZE184226B<10'],
    'machineReadableZone',
  ],
  [
    'only the data line of a zone',
    ['L898902C36UTO7408122F1204159<<<<<<<<<<<<<<10'],
    'machineReadableZone',
  ],
  [
    'a page with misread labels and no zone',
    [
      'PASSPORT',
      'Surname',
      'SPECIMEN',
      'Natlonality',
      'UTOPIAN',
      'Date of bith',
      '12 AUG 1974',
      'Date of lssue',
      '16 APR 2012',
      'Date of expiry',
      '15 APR 2022',
    ],
    'passportLabels',
  ],
  [
    'a Spanish page without a zone',
    [
      'PASAPORTE',
      'Apellidos',
      'EJEMPLO',
      'Nacionalidad',
      'Fecha de nacimiento',
      '12 08 1974',
      'Fecha de expedicion',
      '16 04 2012',
      'Fecha de caducidad',
      '16 04 2022',
    ],
    'passportLabels',
  ],
  [
    'a Chinese page without a zone',
    [
      '护照',
      '姓名',
      '国籍',
      '性别',
      '出生日期',
      '12 AUG 1974',
      '签发日期',
      '16 4月/APR 2012',
      '有效期至',
      '15 4月/APR 2022',
    ],
    'passportLabels',
  ],
])('flags %s as a passport', (_, lines, reason) => {
  expect(classifyLines(lines)).toMatchObject({
    type: 'passport',
    reasons: expect.arrayContaining([reason]),
  });
});

test.each([
  [
    'a front whose number is covered',
    [onDarkCard('11/28'), 'SAMPLE HOLDER', 'VISA'],
    'cardDetails',
  ],
  [
    'a printed front',
    ['Sample Bank', '4111 1111 1111 1111', 'VALID THRU 12/30', 'SAMPLE HOLDER'],
    'cardNumber',
  ],
  [
    'an embossed number read as letters',
    [onDarkCard('54L2 75L2 345b 789D'), '10/21', 'SAMPLE HOLDER'],
    'cardNumber',
  ],
  [
    'a number that fails the checksum',
    [onDarkCard('1234 5678 9012 3456'), '10/21', 'SAMPLE HOLDER', 'VISA'],
    'cardNumber',
  ],
  [
    'an American Express layout',
    ['AMERICAN EXPRESS', onDarkCard('3782 822463 10005'), 'SAMPLE HOLDER'],
    'cardNumber',
  ],
  [
    'a number in four rows',
    ['4111', '1111', '1111', '1111', 'EXP 12/30', 'VISA'],
    'cardNumber',
  ],
  [
    'a back with only the security code',
    ['1111 737', 'AUTHORIZED SIGNATURE', 'Not valid unless signed'],
    'cardSecurityCode',
  ],
])('flags %s as a card', (_, lines, reason) => {
  expect(classifyLines(lines)).toMatchObject({
    type: 'card',
    reasons: expect.arrayContaining([reason]),
  });
});

test.each([
  ['a value after its label', ['Password: Tr0ub4dor&3'], 'passwordValue'],
  ['a value beside its label', [['Passwort', 'Sommer2024']], 'passwordValue'],
  ['a value below its label', ['Mot de passe', 'soleil-42'], 'passwordValue'],
  ['a value without digits', ['Contraseña: girasolazul'], 'passwordValue'],
  [
    'a passphrase of several words',
    ['Wi-Fi', 'Password: correct horse battery'],
    'wifiPassword',
  ],
  ['a Chinese label', ['密码：abc12345'], 'passwordValue'],
  [
    'a sentence',
    ['the wifi password is sunshine42, see you there'],
    'wifiPassword',
  ],
  [
    'a router label',
    ['SSID: Sample-5G', 'WPA2 Key: 7KQ2-MM4P-X9TD', 'MAC: 00:11:22:33:44:55'],
    'wifiPassword',
  ],
  ['a PIN', ['Sample Bank', 'PIN: 4821'], 'pinCode'],
  [
    'a recovery phrase in a paragraph',
    [PHRASE.slice(0, 6).join(' '), PHRASE.slice(6).join(' ')],
    'recoveryPhrase',
  ],
  [
    'a recovery phrase in numbered columns',
    PHRASE.slice(0, 6).map((word, index) => [
      `${index + 1}. ${word}`,
      `${index + 7}. ${PHRASE[index + 6]}`,
    ]),
    'recoveryPhrase',
  ],
  ['backup codes', ['Backup codes', ...BACKUP_CODES], 'backupCodes'],
])('flags %s as a password', (_, lines, reason) => {
  expect(classifyLines(lines)).toMatchObject({
    type: 'password',
    reasons: expect.arrayContaining([reason]),
  });
});
