import {classifyLines} from '../../support/ocrRows';

test.each([
  [
    'a receipt with masked digits',
    [
      'Sample Store',
      'TOTAL 42.10',
      'VISA **** **** **** 1111',
      'EXP 12/30',
      'PIN VERIFIED',
    ],
  ],
  ['an empty login form', ['Username', 'Password', 'Sign in']],
  [
    'a form with a hidden password',
    ['Email', 'sample@example.com', 'Password', '••••••••', 'Continue'],
  ],
  ['a placeholder', ['Wi-Fi', 'Password:', {text: 'mysecret', contrast: 0.3}]],
  ['a forgotten-password link', ['Forgot password?', 'Version2']],
  ['a sentence about a password', ['The password is on the fridge']],
  [
    'a tracking number',
    ['Ship to SAMPLE HOLDER', 'Tracking number', '9400 1118 9922 3197 4284 90'],
  ],
  ['a loyalty card', ['Rewards Club', '9826 3001 4477 1290', 'Collect points']],
  ['an IBAN', ['IBAN', 'DE89 3704 0044 0532 0130 00']],
  [
    'a boarding pass',
    [
      'BOARDING PASS',
      'Passenger SAMPLE HOLDER',
      'Flight UT 204',
      '12 AUG 2024',
      'Have your passport ready',
    ],
  ],
  [
    'a blank application',
    [
      'Passport application',
      'Surname',
      'Nationality',
      'Date of birth',
      'Place of birth',
    ],
  ],
  [
    'a shopping list',
    [
      'apple',
      'bread',
      'eggs',
      'butter',
      'yogurt',
      'milk',
      'pasta',
      'salt',
      'carrots',
      'soap',
      'cheese',
      'tea',
    ],
  ],
  [
    'codes without a title',
    [
      'Part numbers',
      '4821 9034',
      '7719 2280',
      '1093 5567',
      '6640 8812',
      '3358 0471',
    ],
  ],
  ['a postal code', ['Sample Road, Mumbai', 'PIN 400001', 'India']],
  [
    'source code',
    ['<<<<<<< HEAD', 'password = read_input()', 'cout << total << endl;'],
  ],
])('does not flag %s', (_, lines) => {
  expect(classifyLines(lines)).toBeNull();
});
