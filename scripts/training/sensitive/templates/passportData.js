import {computeCheckDigit} from '../../../../src/services/sensitive/signals/machineReadableZone';
import {formatTwoDigits, GIVEN_NAMES, SURNAMES} from './drawing';

// State, title, number, surname, given names, nationality, birth date, sex, birthplace, issue, expiry, authority.
export const LABEL_SETS = [
  'REPUBLIC OF UTOPIA|Passport|Passport No.|Surname|Given names|Nationality|Date of birth|Sex|Place of birth|Date of issue|Date of expiry|Authority',
  'UTOPIE|Passeport|Passeport n°|Nom|Prénoms|Nationalité|Date de naissance|Sexe|Lieu de naissance|Date de délivrance|Date d’expiration|Autorité',
  'REINO DE UTOPÍA|Pasaporte|Pasaporte No.|Apellidos|Nombre|Nacionalidad|Fecha de nacimiento|Sexo|Lugar de nacimiento|Fecha de expedición|Fecha de caducidad|Autoridad',
  'REPÚBLICA DA UTOPIA|Passaporte|Passaporte Nº|Sobrenome|Nome|Nacionalidade|Data do nascimento|Sexo|Naturalidade|Data de expedição|Válido até|Autoridade',
  'BUNDESREPUBLIK UTOPIEN|Reisepass|Pass-Nr.|Name|Vornamen|Staatsangehörigkeit|Geburtstag|Geschlecht|Geburtsort|Ausstellungsdatum|Gültig bis|Behörde',
  'REPUBBLICA DI UTOPIA|Passaporto|Passaporto N.|Cognome|Nome|Cittadinanza|Data di nascita|Sesso|Luogo di nascita|Data di rilascio|Data di scadenza|Autorità',
  'KONINKRIJK UTOPIA|Paspoort|Documentnummer|Naam|Voornamen|Nationaliteit|Geboortedatum|Geslacht|Geboorteplaats|Datum van afgifte|Geldig tot|Instantie',
  'RZECZPOSPOLITA UTOPIA|Paszport|Numer paszportu|Nazwisko|Imiona|Obywatelstwo|Data urodzenia|Płeć|Miejsce urodzenia|Data wydania|Data upływu ważności|Organ wydający',
  'ÜTOPYA CUMHURİYETİ|Pasaport|Pasaport No.|Soyadı|Adı|Uyruğu|Doğum tarihi|Cinsiyeti|Doğum yeri|Düzenleme tarihi|Geçerlilik tarihi|Düzenleyen makam',
  'REPUBLIK UTOPIA|Paspor|No. Paspor|Nama lengkap|Nama|Kewarganegaraan|Tgl. lahir|Kelamin|Tempat lahir|Tgl. pengeluaran|Tgl. habis berlaku|Kantor yang mengeluarkan',
  'CỘNG HÒA UTOPIA|Hộ chiếu|Số hộ chiếu|Họ|Tên|Quốc tịch|Ngày sinh|Giới tính|Nơi sinh|Ngày cấp|Có giá trị đến|Cơ quan cấp',
  '乌托邦共和国|护照|护照号码|姓|名|国籍|出生日期|性别|出生地点|签发日期|有效期至|签发机关',
  'УТОПИЯ|Паспорт|Номер паспорта|Фамилия|Имя|Гражданство|Дата рождения|Пол|Место рождения|Дата выдачи|Дата окончания|Орган',
].map(labels => labels.split('|'));
const MONTHS = [
  'JAN',
  'FEB',
  'MAR',
  'APR',
  'MAY',
  'JUN',
  'JUL',
  'AUG',
  'SEP',
  'OCT',
  'NOV',
  'DEC',
];
export const DATE_FORMATS = [
  ({day, month, year}) => `${day}.${formatTwoDigits(month)}.${year}`,
  ({day, month, year}) => `${day} ${formatTwoDigits(month)} ${year}`,
  ({day, month, year}) => `${day} ${MONTHS[month - 1]} ${year}`,
  ({day, month, year}) =>
    `${day} ${MONTHS[month - 1]}/${MONTHS[month - 1]} ${String(year).slice(2)}`,
];

export function pickDate(random, minYear, maxYear) {
  return {
    day: formatTwoDigits(random.getInteger(1, 28)),
    month: random.getInteger(1, 12),
    year: random.getInteger(minYear, maxYear),
  };
}

export function createHolder(random) {
  const issueDate = pickDate(random, 2005, 2026);
  return {
    country: random.flipCoin(0.3) ? 'UTO' : random.fillPattern('AAA'),
    number: random.fillPattern(
      random.pickItem([
        'AA#######',
        '#########',
        'A########',
        'AXXX##X##',
        'AA######',
      ]),
    ),
    surname: random.pickItem(SURNAMES),
    givenNames: random.pickItem(GIVEN_NAMES),
    sex: random.pickItem('MF'),
    birthDate: pickDate(random, 1950, 2004),
    issueDate,
    expiryDate: {
      ...issueDate,
      year: issueDate.year + random.pickItem([10, 10, 5, 7]),
    },
  };
}

export function createZoneLines(random, holder) {
  // Specimens often have arbitrary check digits.
  const isValid = random.flipCoin(0.8);
  const appendCheckDigit = field =>
    field + (isValid ? computeCheckDigit(field) : random.getInteger(0, 9));
  const formatDate = ({day, month, year}) =>
    appendCheckDigit(String(year).slice(2) + formatTwoDigits(month) + day);
  const personalNumber = random.flipCoin()
    ? random.fillPattern('###########')
    : '';
  const dates =
    formatDate(holder.birthDate) + holder.sex + formatDate(holder.expiryDate);
  return [
    `P<${holder.country}${holder.surname}<<${holder.givenNames.replace(' ', '<')}`.padEnd(
      44,
      '<',
    ),
    appendCheckDigit(holder.number.padEnd(9, '<')) +
      holder.country +
      dates +
      personalNumber.padEnd(14, '<') +
      random.fillPattern('##'),
  ];
}
