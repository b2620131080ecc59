import cardValidator from 'card-validator';
import {range} from 'es-toolkit';
import {formatTwoDigits, pickColor, TEXT_FONTS} from './drawing';

const NETWORKS = [
  {brand: 'VISA', pattern: '4### #### #### ####'},
  {brand: 'VISA', pattern: '4### #### #### ####'},
  {brand: 'mastercard', pattern: '53## #### #### ####'},
  {brand: 'MasterCard', pattern: '51## #### #### ####'},
  {brand: 'AMERICAN EXPRESS', pattern: '37## ###### #####'},
  {brand: 'DISCOVER', pattern: '6011 #### #### ####'},
  {brand: 'UnionPay 银联', pattern: '6225 #### #### #### ###'},
];
export const ISSUERS = [
  'Sample Bank',
  'BANCO EJEMPLO',
  'Musterbank',
  '示例银行',
  'Specimen',
  'Example Credit Union',
  'demo',
  'Sample Air Rewards',
];
export const PRODUCTS = [
  'Debit',
  'Credit',
  'Platinum',
  'Gold',
  'Business',
  'world',
  '',
  '',
];
export const EXPIRY_LABELS = [
  'VALID THRU',
  'GOOD THRU',
  'EXPIRES END',
  'EXP',
  'VENCE',
  'GÜLTIG BIS',
  'EXPIRE FIN',
  '',
];
export const CARD_SIZE = {width: 860, height: 540, radius: 32};

export function createCard(random) {
  const {brand, pattern} = random.pickItem(NETWORKS);
  const stem = random.fillPattern(pattern).slice(0, -1);
  const validNumber = range(10)
    .map(digit => stem + digit)
    .find(
      number =>
        cardValidator.number(number, {luhnValidateUnionPay: true}).isValid,
    );
  // Specimens have arbitrary numbers.
  const arbitraryNumber = random.fillPattern(
    random.pickItem([pattern, '#### #### #### ####']),
  );
  return {
    brand,
    number: random.flipCoin(0.6) ? validNumber : arbitraryNumber,
    expiry: `${formatTwoDigits(random.getInteger(1, 12))}/${random.getInteger(15, 33)}`,
    securityCode: random.fillPattern('###'),
  };
}

export function pickCardStyle(random) {
  const isDark = random.flipCoin(0.75);
  return {
    background: isDark
      ? pickColor(random, 8, 48, 90)
      : pickColor(random, 65, 97),
    style: {
      size: 30,
      font: random.pickItem(TEXT_FONTS),
      fill: isDark ? pickColor(random, 80, 100, 20) : '#222',
    },
  };
}

export function createMaskedCard(random) {
  const card = createCard(random);
  const mask = random.pickItem([
    '**** **** ****',
    '•••• •••• ••••',
    'XXXX XXXX XXXX',
    '••••',
  ]);
  return {
    ...card,
    number: `${mask} ${random.fillPattern('####')}`,
    securityCode: null,
  };
}
