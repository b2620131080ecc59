import {compileTable} from '../../../scripts/packs/translation/compileTable';
import {translateWithTable} from '../../../src/services/translation/translateWithTable';

function translateQuery(sourceLines, query) {
  const {grammar, index} = compileTable(sourceLines.join('\n'));
  return translateWithTable({grammar, index: new Map(index)}, query)
    .englishQuery;
}

test('resolves a plural through a suffix rule', () => {
  expect(translateQuery(['@suffixes: s', 'dog: perro'], 'perros')).toBe('dog');
});

test('drops filler words between concepts', () => {
  expect(
    translateQuery(
      ['@fillers: en, la', 'dog: perro', 'beach: playa'],
      'perro en la playa',
    ),
  ).toBe('dog beach');
});

test('keeps an unknown word as typed', () => {
  expect(translateQuery(['dog: perro'], 'perro Lidl')).toBe('dog Lidl');
});

test('prefers a phrase to its words', () => {
  expect(
    translateQuery(
      ['dog: perrito', 'hot dog: perrito caliente'],
      'perrito caliente',
    ),
  ).toBe('hot dog');
});

test('matches a word typed without its accents', () => {
  expect(translateQuery(['mountain: montaña'], 'MONTANA')).toBe('mountain');
});

test.each(['IŞIK', 'ışık', 'isik', 'İŞİK'])(
  'folds the Turkish i in %s',
  query => {
    expect(translateQuery(['light: ışık'], query)).toBe('light');
  },
);

test('removes stacked suffixes', () => {
  expect(
    translateQuery(
      ['@suffixes: ler, de', '@suffixDepth: 2', 'sea: deniz'],
      'denizlerde',
    ),
  ).toBe('sea');
});

test('removes an attached Arabic article', () => {
  expect(translateQuery(['@prefixes: ال', 'dog: كلب'], 'الكلب')).toBe('dog');
});

test('separates an elided article', () => {
  expect(translateQuery(['@fillers: l', 'tree: arbre'], 'l’arbre')).toBe(
    'tree',
  );
});

test('distinguishes Vietnamese words by their accents', () => {
  expect(
    translateQuery(
      ['@hasLexicalAccents: true', 'dog: chó', 'market: chợ'],
      'chợ',
    ),
  ).toBe('market');
});

test('does not guess a Vietnamese word with other accents', () => {
  expect(translateQuery(['@hasLexicalAccents: true', 'dog: chó'], 'chợ')).toBe(
    'chợ',
  );
});

test('segments a query without spaces', () => {
  expect(
    translateQuery(
      ['@fillers: 上, 的', 'beach: 海滩', 'dog: 狗'],
      '海滩上的狗',
    ),
  ).toBe('beach dog');
});

test('does not translate one character of an unknown Chinese word', () => {
  expect(translateQuery(['horse: 马'], '马桶')).toBe('马桶');
});

test('does not translate a part of an unknown katakana word', () => {
  expect(translateQuery(['bread: パン'], 'パンダ')).toBe('パンダ');
});

test('keeps a year beside its counter word', () => {
  expect(translateQuery(['@fillers: 年, の', 'sea: 海'], '2024年の海')).toBe(
    '2024 sea',
  );
});

test('does not join two words into a third', () => {
  expect(
    translateQuery(
      ['@fillers: da', 'salad: salada', 'living room: sala'],
      'sala da',
    ),
  ).toBe('living room');
});

test('matches a Korean compound typed with a space', () => {
  expect(translateQuery(['teddy bear: 곰인형', 'bear: 곰'], '곰 인형')).toBe(
    'teddy bear',
  );
});

test('does not remove a particle from inside a katakana word', () => {
  expect(translateQuery(['@fillers: と', 'dog: 犬'], 'トルコ')).toBe('トルコ');
});

test('does not join a particle and the first letter of a katakana word', () => {
  expect(
    translateQuery(['@fillers: と', 'dog: 犬', 'tiger: トラ'], '犬とライム'),
  ).toBe('dog ライム');
});
