import {
  drawCredentials,
  drawWifiCard,
  drawDeviceLabel,
  drawRouterLabel,
  drawPasswordChat,
  drawPinNote,
  drawEmptyLoginForm,
  drawSecuritySettings,
  drawHarmlessChat,
} from './credentialPages';
import {
  drawRecoveryPhrase,
  drawCodeList,
  drawEmptyRecoveryForm,
  drawEverydayList,
} from './listPages';

export const PASSWORD_TEMPLATES = [
  {name: 'credentials', type: 'password', count: 40, draw: drawCredentials},
  {name: 'Wi-Fi card', type: 'password', count: 35, draw: drawWifiCard},
  {name: 'router label', type: 'password', count: 20, draw: drawRouterLabel},
  {
    name: 'password in a chat',
    type: 'password',
    count: 15,
    draw: drawPasswordChat,
  },
  {name: 'PIN', type: 'password', count: 15, draw: drawPinNote},
  {
    name: 'recovery phrase',
    type: 'password',
    count: 45,
    draw: drawRecoveryPhrase,
  },
  {
    name: 'backup codes',
    type: 'password',
    count: 15,
    draw: random =>
      drawCodeList(random, [
        'Backup codes',
        'Save your recovery codes',
        '2-Step Verification',
        'Codes de secours',
        'Kody zapasowe',
        '备用验证码',
      ]),
  },
  {
    name: 'other code list',
    type: null,
    count: 10,
    draw: random =>
      drawCodeList(random, [
        'Part numbers',
        'Raffle winners',
        'Recent orders',
        'Stock',
      ]),
  },
  {name: 'empty login form', type: null, count: 45, draw: drawEmptyLoginForm},
  {
    name: 'security settings',
    type: null,
    count: 20,
    draw: drawSecuritySettings,
  },
  {
    name: 'empty recovery form',
    type: null,
    count: 10,
    draw: drawEmptyRecoveryForm,
  },
  {name: 'everyday list', type: null, count: 30, draw: drawEverydayList},
  {
    name: 'chat without a secret',
    type: null,
    count: 15,
    draw: drawHarmlessChat,
  },
  {
    name: 'device label without a key',
    type: null,
    count: 10,
    draw: random => drawDeviceLabel(random, []),
  },
];
