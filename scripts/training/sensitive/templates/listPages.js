import {wordlist} from '@scure/bip39/wordlists/english.js';
import {capitalize, chunk, range} from 'es-toolkit';
import {drawPage} from './drawing';
import {pickMedium, createTitle} from './passwordData';

const RECOVERY_HEADINGS = [
  'Your recovery phrase',
  'Secret Recovery Phrase',
  'Wallet seed',
  'Write down these words',
  '备份助记词',
  'Backup',
  '',
];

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

export function drawRecoveryPhrase(random) {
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

export function drawCodeList(random, titles) {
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

export function drawEmptyRecoveryForm(random) {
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

export function drawEverydayList(random) {
  const words = random.pickItem([
    'apple banana bread butter cheese coffee milk eggs rice onion tomato pasta salt sugar yogurt lemon garlic carrots soap tea',
    'passport charger towel jacket socks camera ticket wallet shoes hat book snacks glasses keys pillow shorts cable map',
    'because friends beautiful people their answer laugh thought enough island eighth minute different early sugar listened writing',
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
