import {wordlist} from '@scure/bip39/wordlists/english.js';
import {capitalize, range} from 'es-toolkit';

// Password, user name, network, sign-in button, forgotten-password link.
export const LABEL_SETS = [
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

export const pickMedium = random =>
  random.pickItem(['screen', 'screen', 'paper', 'paper', 'note']);
export const createTitle = text => ({text, isTitle: true});

export function createPassword(random) {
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
export function pickFieldLayout(random) {
  return random.pickItem([
    (label, value) => [`${label}: ${value}`],
    (label, value) => [`${label}: ${value}`],
    (label, value) => [[`${label}:`, value]],
    (label, value) => [[label, {text: value, isMono: true}]],
    (label, value) => [label, {text: value, isBoxed: true}],
  ]);
}
