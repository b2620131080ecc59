import {activateLanguage, createI18n} from '../../src/languages/i18n';
import {createFormatters} from '../../src/utils/createFormatters';

async function loadFormatters(language) {
  const i18n = createI18n();
  await activateLanguage(i18n, [language]);
  return createFormatters(language, i18n.t);
}

test.each([
  [0, '0\u00a0MB'],
  [300, '1\u00a0kB'],
  [62_400_000, '62.4\u00a0MB'],
  [500_000_000, '500\u00a0MB'],
  [999_900_000, '1\u00a0GB'],
])('formats %d bytes as %s', async (bytes, expectedText) => {
  expect((await loadFormatters('en')).formatBytes(bytes)).toBe(expectedText);
});

test('uses the decimal separator of the language', async () => {
  expect((await loadFormatters('de')).formatBytes(1_500_000_000)).toMatch(
    /^1,5\sGB$/,
  );
});

test.each([
  [7000, '0:07'],
  [3_725_000, '1:02:05'],
])('formats %d ms as %s', async (durationMs, expectedText) => {
  expect((await loadFormatters('en')).formatDuration(durationMs)).toBe(
    expectedText,
  );
});
