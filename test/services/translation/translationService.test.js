import {createTestServices} from '../../support/createTestServices';

async function translate(query, {pack, language}) {
  const {services} = await createTestServices({
    packs: ['search', `translate-${pack}`],
  });
  return (await services.translation.translateQuery(query, language))
    .englishQuery;
}

test.each([
  ['de', 'Fotos von 2024'],
  ['es', 'fotos de 2024'],
  ['ja', '2024年の写真'],
])(
  'reduces %s filler words and a year to the year',
  async (language, query) => {
    expect(await translate(query, {pack: language, language})).toBe('2024');
  },
);

test.each(['camera 2024', 'camera in May'])(
  'leaves the English query "%s" untranslated beside an installed pack',
  async query => {
    expect(await translate(query, {pack: 'it', language: 'en'})).toBe(query);
  },
);
