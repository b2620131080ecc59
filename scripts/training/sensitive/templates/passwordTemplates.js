import {wordlist} from '@scure/bip39/wordlists/english.js';
import {capitalize, chunk, range} from 'es-toolkit';
import {drawPage} from './drawing';

// Password, user name, network, sign-in button, forgotten-password link.
const LABEL_SETS = [
  ...range(5).map(() => 'Password|Username|Network|Sign in|Forgot password?'),
  'Contraseña|Usuario|Red|Iniciar sesión|¿Olvidaste tu contraseña?',
  'Senha|Usuário|Rede|Entrar|Esqueceu a senha?',
  'Mot de passe|Identifiant|Réseau|Se connecter|Mot de passe oublié ?',
  'Passwort|Benutzername|Netzwerk|Anmelden|Passwort vergessen?',
  'Password|Nome utente|Rete|Accedi|Password dimenticata?',
  'Wachtwoord|Gebruikersnaam|Netwerk|Inloggen|Wachtwoord vergeten?',
  'Hasło|Użytkownik|Sieć|Zaloguj się|Nie pamiętasz hasła?',
  'Şifre|Kullanıcı adı|Ağ|Giriş yap|Şifremi unuttum',
  'Kata sandi|Nama pengguna|Jaringan|Masuk|Lupa kata sandi?',
  'Mật khẩu|Tài khoản|Mạng|Đăng nhập|Quên mật khẩu?',
  '密码|用户名|网络|登录|忘记密码？',
].map(labels => labels.split('|'));
const RECOVERY_HEADINGS = [
  'Your recovery phrase',
  'Secret Recovery Phrase',
  'Wallet seed',
  'Write down these words',
  '备份助记词',
  'Backup',
  '',
];

const pickMedium = random =>
  random.pickItem(['screen', 'screen', 'paper', 'paper', 'note']);
const createTitle = text => ({text, isTitle: true});

function createPassword(random) {
  const [first, second] = random.pickItems(wordlist, 2);
  return random.pickItem([
    capitalize(first) + random.fillPattern('####'),
    `${first}-${second}-${random.fillPattern('##')}`,
    `${capitalize(first)}${random.pickItem('!@#_')}${random.fillPattern('##')}`,
    first + second,
    random.fillPattern('xXxxX#xXxx'),
    random.fillPattern('########'),
  ]);
}

/** Returns a function that lays out a label and its value in one of the common arrangements. */
function pickFieldLayout(random) {
  return random.pickItem([
    (label, value) => [`${label}: ${value}`],
    (label, value) => [`${label}: ${value}`],
    (label, value) => [[`${label}:`, value]],
    (label, value) => [[label, {text: value, isMono: true}]],
    (label, value) => [label, {text: value, isBoxed: true}],
  ]);
}

function drawCredentials(random) {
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

function drawWifiCard(random) {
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

function drawDeviceLabel(random, keyRows) {
  return drawPage(random, 'paper', [
    createTitle(`Wireless Router ${random.fillPattern('AA-####')}`),
    'Input: 12V 1.5A   Made in Utopia',
    `S/N: ${random.fillPattern(random.pickItem(['##############', 'XX##XXXX####']))}`,
    `MAC: ${random.fillPattern('hh:hh:hh:hh:hh:hh').toUpperCase()}`,
    `SSID: Sample-${random.fillPattern('XXXX')}`,
    ...keyRows,
  ]);
}

function drawRouterLabel(random) {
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

function drawPasswordChat(random) {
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

function drawPinNote(random) {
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

function layOutWords(random, words, isNumbered) {
  const separator = random.pickItem(['. ', ' ', '    ']);
  const cells = words.map((word, index) =>
    isNumbered ? `${index + 1}${separator}${word}` : word,
  );
  const columnCount = random.getInteger(words.length > 12 ? 2 : 1, 3);
  const columns = chunk(cells, Math.ceil(cells.length / columnCount));
  return random.flipCoin()
    ? chunk(cells, columnCount)
    : columns[0].map((_, row) => columns.map(column => column[row] ?? ''));
}

function drawRecoveryPhrase(random) {
  const words = random.pickItems(
    wordlist,
    random.pickItem([12, 12, 12, 24, 18, 8]),
  );
  const shownWords = random.flipCoin(0.15) ? words.map(capitalize) : words;
  const wordRows = random.flipCoin(0.25)
    ? chunk(shownWords, 5).map(row => row.join(' '))
    : layOutWords(random, shownWords, random.flipCoin(0.75));
  return drawPage(random, pickMedium(random), [
    createTitle(random.pickItem(RECOVERY_HEADINGS)),
    random.flipCoin() && 'Keep them in order and store them safely.',
    ...wordRows,
    random.flipCoin() && ['Back', 'Continue'],
  ]);
}

function drawCodeList(random, titles) {
  const pattern = random.pickItem([
    '#### ####',
    'hhhhh-hhhhh',
    'XXXX-XXXX-XXXX',
    '########',
    'xxx#xxxx##',
  ]);
  const codes = range(random.pickItem([5, 8, 10])).map(() => ({
    text: random.fillPattern(pattern),
    isMono: true,
  }));
  return drawPage(random, random.pickItem(['screen', 'paper']), [
    createTitle(random.pickItem(titles)),
    random.flipCoin() && 'Each one can be used only once.',
    ...chunk(codes, random.getInteger(1, 2)),
  ]);
}

function drawEmptyLoginForm(random) {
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

function drawSecuritySettings(random) {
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

function drawEmptyRecoveryForm(random) {
  return drawPage(random, 'screen', [
    createTitle(random.pickItem(RECOVERY_HEADINGS)),
    random.pickItem([
      'Enter each word in the correct order.',
      'Never share your secret phrase with anyone.',
      'You will need paper and a safe place.',
    ]),
    ...(random.flipCoin()
      ? chunk(
          range(1, 13).map(position => ({text: `${position}.`, isBoxed: true})),
          2,
        )
      : []),
    ['Cancel', 'Import wallet'],
  ]);
}

function drawEverydayList(random) {
  const words = random.pickItem([
    'apple banana bread butter cheese coffee milk eggs rice onion tomato pasta salt sugar yogurt lemon garlic carrots soap tea',
    'passport charger towel jacket socks camera ticket wallet shoes hat book snacks glasses keys pillow shorts cable map',
    'because friend school people again answer laugh thought enough island caught minute believe early busy listen write',
    'home search profile library music video photo games news sports weather maps camera clock files notes mail store',
  ]);
  const entries = random.pickItems(words.split(' '), random.getInteger(7, 14));
  return drawPage(random, pickMedium(random), [
    createTitle(random.pickItem(['List', 'To buy', 'Week 3', 'Packing', ''])),
    ...layOutWords(
      random,
      random.flipCoin() ? entries : entries.map(capitalize),
      random.flipCoin(),
    ),
  ]);
}

function drawHarmlessChat(random) {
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

export const PASSWORD_TEMPLATES = [
  {name: 'credentials', type: 'password', count: 80, draw: drawCredentials},
  {name: 'Wi-Fi card', type: 'password', count: 70, draw: drawWifiCard},
  {name: 'router label', type: 'password', count: 40, draw: drawRouterLabel},
  {
    name: 'password in a chat',
    type: 'password',
    count: 30,
    draw: drawPasswordChat,
  },
  {name: 'PIN', type: 'password', count: 35, draw: drawPinNote},
  {
    name: 'recovery phrase',
    type: 'password',
    count: 90,
    draw: drawRecoveryPhrase,
  },
  {
    name: 'backup codes',
    type: 'password',
    count: 35,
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
    count: 20,
    draw: random =>
      drawCodeList(random, [
        'Part numbers',
        'Raffle winners',
        'Recent orders',
        'Stock',
      ]),
  },
  {name: 'empty login form', type: null, count: 90, draw: drawEmptyLoginForm},
  {
    name: 'security settings',
    type: null,
    count: 40,
    draw: drawSecuritySettings,
  },
  {
    name: 'empty recovery form',
    type: null,
    count: 20,
    draw: drawEmptyRecoveryForm,
  },
  {name: 'everyday list', type: null, count: 60, draw: drawEverydayList},
  {
    name: 'chat without a secret',
    type: null,
    count: 30,
    draw: drawHarmlessChat,
  },
  {
    name: 'device label without a key',
    type: null,
    count: 20,
    draw: random => drawDeviceLabel(random, []),
  },
];
