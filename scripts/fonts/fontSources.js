import {range} from 'es-toolkit';

const createTextFromRanges = ranges =>
  ranges
    .flatMap(([first, last]) =>
      range(first, last + 1).map(codePoint => String.fromCodePoint(codePoint)),
    )
    .join('');

/** The characters of a two-byte national encoding whose lead byte lies in `leadRanges`. */
function createTextFromEncoding(encoding, leadRanges) {
  const decoder = new TextDecoder(encoding);
  const leadBytes = leadRanges.flatMap(([first, last]) =>
    range(first, last + 1),
  );
  return leadBytes
    .flatMap(lead =>
      range(0xa1, 0xff).map(trail =>
        decoder.decode(Uint8Array.of(lead, trail)),
      ),
    )
    .join('');
}

const LATIN_TEXT = createTextFromRanges([
  [0x20, 0x17f],
  [0x2000, 0x206f],
  [0x20a0, 0x20bf],
  [0x2190, 0x2193],
]);

const createSource = (name, version, integrity) => ({
  name: `@expo-google-fonts/${name}`,
  version,
  integrity,
});

/** The bundled font families. `text` is the subset to keep; a CJK subset is its standard's common characters. */
export const FONT_SOURCES = [
  {
    family: 'PlusJakartaSans',
    source: createSource(
      'plus-jakarta-sans',
      '0.4.2',
      'sha512-6LYVmVGwjQvH+uzzWlVc9+oMj4lkNQ41aymVDjO+x8aFk8kCye20wOyLomYMZaMezA++Uf1mZRCw3W3Fy/hxEA==',
    ),
  },
  {
    family: 'Manrope',
    source: createSource(
      'manrope',
      '0.4.2',
      'sha512-BZsKe8d9BJrVnIQIZcTS7/Kac0TbXnqs/+8EBSiQxrmK6GoCO6eTkmr50D1weIk/EoF20pTmAkpWICnovATr/g==',
    ),
  },
  {
    family: 'NotoSansArabic',
    source: createSource(
      'noto-sans-arabic',
      '0.4.3',
      'sha512-YvtxyuegxPegu2g5urXJ+gQxRp8i798nQswTmEjwXOWR/fqy0Gvey6h5IoNRBrc43SxRxPezqCiR9ivpfPAXSg==',
    ),
  },
  {
    family: 'NotoSansJP',
    source: createSource(
      'noto-sans-jp',
      '0.4.4',
      'sha512-1vl2U7uYG5JAXGERZaLMXtfOSgyOU4Qhq30OOPrbAHjOu8AW9Pral/qN9Anta9fjd6eVRTijiNqcgy2TowzrDA==',
    ),
    text:
      LATIN_TEXT +
      createTextFromEncoding('euc-jp', [
        [0xa1, 0xa5],
        [0xb0, 0xcf],
      ]),
  },
  {
    family: 'NotoSansKR',
    source: createSource(
      'noto-sans-kr',
      '0.4.3',
      'sha512-EVS/uJPcf1TgJtjmQmrFr0oGdcl7ml09CSu0E/AyGzR0UfzdR2pBbzWWPsnuzZiGUl643ODYwYiXK5+B+fLjhQ==',
    ),
    text:
      LATIN_TEXT +
      createTextFromEncoding('euc-kr', [
        [0xa1, 0xa1],
        [0xa4, 0xa4],
        [0xb0, 0xc8],
      ]),
  },
  {
    family: 'NotoSansSC',
    source: createSource(
      'noto-sans-sc',
      '0.4.4',
      'sha512-LF4+p6xdtgUArufW0K+l9/FeDiXrW8FcEkEbOPIUC5ZnPupeFVA6yY9qCZ0sBrdAeLdlusDhv0R7q2x3onXo3w==',
    ),
    text:
      LATIN_TEXT +
      createTextFromEncoding('gb2312', [
        [0xa1, 0xa3],
        [0xb0, 0xd7],
      ]),
  },
];
