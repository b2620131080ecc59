import {drawPage} from './drawing';
import {
  LABEL_SETS,
  pickMedium,
  createTitle,
  createPassword,
  pickFieldLayout,
} from './passwordData';

export function drawCredentials(random) {
  const [passwordLabel, userLabel, , signInLabel, forgotLabel] =
    random.pickItem(LABEL_SETS);
  const layOutField = pickFieldLayout(random);
  return drawPage(random, pickMedium(random), [
    createTitle(
      random.pickItem([
        'Notes',
        'Sample Mail',
        'Office laptop',
        'example.com',
        'Your new account',
      ]),
    ),
    ...(random.flipCoin(0.7)
      ? layOutField(
          userLabel,
          random.pickItem(['sample@example.com', 'admin', 'test.user']),
        )
      : []),
    ...layOutField(passwordLabel, createPassword(random)),
    ...(random.flipCoin(0.2) ? [signInLabel, forgotLabel] : []),
  ]);
}

export function drawWifiCard(random) {
  const [passwordLabel, , networkLabel] = random.pickItem(LABEL_SETS);
  const layOutField = pickFieldLayout(random);
  return drawPage(random, pickMedium(random), [
    createTitle(
      random.pickItem(['Guest Wi-Fi', 'Free WiFi', 'WLAN', 'WIFI', 'Welcome']),
    ),
    ...layOutField(
      networkLabel,
      random.pickItem(['SampleCafe', 'Guest_5G', 'Example Home']),
    ),
    ...layOutField(passwordLabel, createPassword(random)),
    random.flipCoin(0.3) && 'Scan the code to connect',
  ]);
}

export function drawDeviceLabel(random, keyRows) {
  return drawPage(random, 'paper', [
    createTitle(`Wireless Router ${random.fillPattern('AA-####')}`),
    'Input: 12V 1.5A   Made in Utopia',
    `S/N: ${random.fillPattern(random.pickItem(['##############', 'XX##XXXX####']))}`,
    `MAC: ${random.fillPattern('hh:hh:hh:hh:hh:hh').toUpperCase()}`,
    `SSID: Sample-${random.fillPattern('XXXX')}`,
    ...keyRows,
  ]);
}

export function drawRouterLabel(random) {
  const label = random.pickItem([
    'WPA2 Key',
    'Wireless Password/PIN',
    'Network Key',
    'WLAN-Schlüssel',
    'WPA-PSK',
    'Wi-Fi Password',
    'Clave WiFi',
    'Clé de sécurité',
    '无线密码',
  ]);
  const key = random.fillPattern(
    random.pickItem([
      '########',
      'xxxxxxxxxxxx',
      'XXXX-XXXX-XXXX',
      '#### #### #### #### ####',
    ]),
  );
  return drawDeviceLabel(random, pickFieldLayout(random)(label, key));
}

function drawChat(random, message) {
  const smallTalk = [
    'Are you there yet?',
    'Just arrived',
    'Thanks, see you at 7',
    'Can you call me later?',
    'Sounds good',
  ];
  const [first, second, third] = random.pickItems(smallTalk, 3);
  return drawPage(random, 'screen', [
    createTitle('Sample contact'),
    first,
    ['', second],
    message,
    ['', third],
  ]);
}

export function drawPasswordChat(random) {
  const opening = random.pickItem([
    'The wifi password is',
    'my password is',
    'pw:',
    'la contraseña es',
    'Das Passwort ist',
    'wifi密码是',
  ]);
  return drawChat(random, `${opening} ${createPassword(random)}`);
}

export function drawPinNote(random) {
  const label = random.pickItem([
    'PIN',
    'PIN code',
    'Card PIN',
    'Your PIN',
    'PUK',
    'Geheimzahl',
    'Code secret',
    'Door code',
  ]);
  return drawPage(random, pickMedium(random), [
    createTitle(
      random.pickItem(['Sample Bank', 'SIM card', 'Do not share', 'Notes']),
    ),
    ...pickFieldLayout(random)(
      label,
      random.fillPattern(random.pickItem(['####', '######'])),
    ),
  ]);
}

export function drawEmptyLoginForm(random) {
  const [passwordLabel, userLabel, networkLabel, signInLabel, forgotLabel] =
    random.pickItem(LABEL_SETS);
  const passwordText = random.pickItem([
    '',
    '',
    '••••••••',
    '********',
    passwordLabel,
    'Enter your password',
    'Required',
    '8+ characters',
  ]);
  const hasLabels = random.flipCoin(0.7);
  const isWifi = random.flipCoin(0.3);
  return drawPage(random, 'screen', [
    createTitle(
      isWifi
        ? 'Wi-Fi'
        : random.pickItem([signInLabel, 'Welcome back', 'Sample App']),
    ),
    hasLabels && (isWifi ? networkLabel : userLabel),
    {
      text: random.pickItem(['', userLabel, 'sample@example.com']),
      isBoxed: true,
      isFaint: true,
    },
    hasLabels && passwordLabel + random.pickItem(['', ':']),
    {
      text: hasLabels ? passwordText : passwordLabel,
      isBoxed: true,
      isFaint: true,
    },
    ...random.pickItems(
      [
        signInLabel,
        forgotLabel,
        'Remember me',
        'Create account',
        'Proceed',
        'Terms',
        'Version 4.2',
      ],
      3,
    ),
  ]);
}

export function drawSecuritySettings(random) {
  const entries = [
    'Change password',
    'Password',
    'Passcode',
    'PIN',
    'Backup codes',
    'View recovery phrase',
    'Wallet',
    'Wi-Fi',
    'Privacy',
    'Display',
    'Sound',
    'Storage',
    'Battery',
    'Security',
    'Devices',
    'Sessions',
    'Two-factor authentication',
    'Biometrics',
  ];
  return drawPage(random, 'screen', [
    createTitle('Settings'),
    ...random
      .pickItems(entries, 10)
      .map(entry => [
        entry,
        random.pickItem(['', '', '', 'On', 'Off', 'Edit']),
      ]),
  ]);
}

export function drawHarmlessChat(random) {
  const messages = [
    'What is the wifi password?',
    'I forgot my password again',
    'The password is on the fridge',
    'Your password was changed',
    'the password is wrong',
    'Send me a pin of the place',
    'My passport expires in 2031',
    'I paid with my Visa card',
  ];
  return drawChat(random, random.pickItem(messages));
}
