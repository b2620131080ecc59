// Phrases in en, es, pt, fr, de, it, nl, pl, tr, id, vi and zh. Patterns apply to folded text.

const PASSWORD_LABELS = [
  'pa[s5]{1,2} ?(?:w|vv)[o0a]r[dt]s?',
  'pass ?(?:phrase|code|key)',
  '\\b(?:passwd|pwd|pw|psk|pass(?= ?[:=]))',
  '(?:wi-?fi|wlan|wireless|network|security|wpa\\S{0,6}|wep|pre-?shared|encryption|secret|private|api|recovery) ?key',
  '\\bkey(?= ?: ?\\S*\\d)',
  '(?:wi-?fi|wlan)[ -]?code',
  'contrase[a-z]{1,2}a',
  '\\bclave(?: de (?:red|acceso|seguridad))?',
  '\\bsenha',
  'palavra[ -]?passe',
  'mot ?de ?passe',
  '\\bcle (?:de securite|wi-?fi|wpa|reseau)',
  'kennwort',
  '(?:wlan|netzwerk)-?schlussel',
  'chiave (?:di rete|wi-?fi)',
  'wachtwoord',
  'netwerksleutel',
  '\\bhas[lt]o',
  '\\bsifre(?:si|niz)?',
  '\\bparola(?:si)?',
  'kata ?sandi',
  'mat ?khau',
  '密[码碼钥]',
  '口令',
];
export const PASSWORD_LABEL_PATTERN = new RegExp(
  `(?:${PASSWORD_LABELS.join('|')})`,
);

export const PIN_LABEL_PATTERN =
  /\b(?:p[i1]n|puk|nip)(?: ?[12]\b)?(?:[ -]?(?:code|number|nummer|kodu))?(?![a-z])|geheimzahl|code (?:secret|confidentiel)|(?:door|alarm|safe|lock|gate|unlock) ?code/;

// Words between a label and its value, as in "the password is" and "senha do wifi".
export const CONNECTOR_PATTERN =
  /^(?:\s*\([^)]*\)|\s*\/\s*[a-z ]{3,16}(?=:|$)|\s+(?:is|es|e|est|ist|lautet|to|adalah|la|de|do|da|del|du|wi-?fi|wlan)\b|[是为])*/;

// A label after one of these names an action or a setting and has no value.
export const ACTION_PATTERN =
  /forg[oe]t|reset|change|show|hide|remember|enter|create|choose|manage|update|require|incorrect|wrong|invalid|olvid|cambiar|esquec|alterar|oublie|modifier|dimentic|zapomn|zmien|lupa|quen|忘记|修改|输入|找回|重置/;

// Words that follow an empty password field or the word "password" in an interface.
export const INTERFACE_WORDS = `password, passwords, passcode, username, email, e-mail, login, logon, signin, signup, submit,
  continue, cancel, confirm, connect, register, remember, forgot, required, optional, show, hide, print, save, saved, done,
  next, back, reset, change, changed, update, updated, manager, settings, security, privacy, strength, strong, weak, medium,
  hidden, none, enabled, disabled, protected, protection, policy, recovery, generator, generate, incorrect, invalid, expired,
  options, advanced, account, accounts, notifications, general, autofill, checkup, google, facebook, apple, copy, share,
  delete, edit, join, unlock, encryption, network, wifi, wi-fi, name, phone, address, language, about, help, logout, version, step, page, terms, proceed,
  entrar, iniciar, continuar, cancelar, acceder, connexion, continuer, annuler, valider, oublié, anmelden, weiter, abbrechen,
  vergessen, ändern, anzeigen, accedi, continua, annulla, dimenticata, inloggen, vergeten, annuleren, zaloguj, dalej, giriş,
  devam, unuttum, masuk, lanjut`;

// A value that contains one of these is part of a sentence.
export const FUNCTION_WORD_PATTERN =
  /^(?:a|an|the|at|in|on|of|or|to|is|be|for|and|not|no|you|your|must|ask|see|here|de|la|el|le|tu|su|sua|der|die|ihr|votre)$/;

// In India a PIN is a postal code.
export const POSTAL_ADDRESS_PATTERN =
  /\b(?:india|nagar|road|street|district|dist|pradesh|address|pincode)\b/;

export const WIFI_PATTERN =
  /wi-?f[il1]|wlan|ssid|wireless|\bwpa|network name|hotspot|router|无线|网络名称/;

export const ACCOUNT_PATTERN =
  /user ?(?:name|id)?\s*[:=]|username|login\s*:|usuario|utilisateur|identifiant|benutzer|utente|gebruiker|uzytkownik|kullanici|pengguna|tai khoan|用户名|账号|\w@\w+\.\w/;

export const SIGN_IN_PHRASES = `forgot, sign in, sign up, remember me, create account, olvidaste, iniciar sesión,
  esqueceu, oublié, se connecter, vergessen, anmelden, dimenticata, vergeten, inloggen, zaloguj, unuttum, lupa kata,
  quên mật khẩu, 忘记密码, 登录, at least, characters, enter your`;

export const RECOVERY_TITLES = `recovery phrase, seed, secret phrase, backup phrase, mnemonic, recovery words,
  write down, these words, frase de recuperación, frase semilla, frase de recuperação, phrase de récupération,
  wiederherstellungsphrase, frase di recupero, herstelzin, fraza odzyskiwania, kurtarma ifadesi, frasa pemulihan,
  cụm từ khôi phục, 助记词`;

export const BACKUP_CODE_TITLES = `backup code, recovery code, recovery key, backup verification, scratch code, emergency code,
  two-factor, step verification, códigos de respaldo, códigos de recuperación, códigos de backup, códigos de seguridad,
  codes de secours, codes de récupération, wiederherstellungscode, codici di backup, herstelcodes, back-upcodes,
  kody zapasowe, yedek kod, kode cadangan, mã dự phòng, 备用验证码, 恢复代码, 恢复码, 备用码`;
