import {composeScene} from '../../scripts/training/sensitive/composeScene';
import {drawRectangle, drawText, renderSvg} from './renderSvg';
import {getSamplePhotoPaths} from './sampleSources';

// The numbers and words are the published test values of ICAO 9303, Visa and BIP-39.
const PASSPORT_FIELDS = [
  ['Passport No.', 'L898902C3'],
  ['Surname', 'SPECIMEN'],
  ['Given names', 'SAMPLE HOLDER'],
  ['Nationality', 'UTOPIAN'],
  ['Date of birth', '12 AUG 1974'],
  ['Date of expiry', '15 APR 2012'],
];
const PASSPORT_ZONE = [
  'P<UTOSPECIMEN<<SAMPLE<HOLDER<<<<<<<<<<<<<<<<',
  'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
];
const RECOVERY_WORDS =
  'ozone drill grab fiber curtain grace pudding thank cruise elder eight picnic'.split(
    ' ',
  );

function drawPassport() {
  return renderSvg({width: 1040, height: 720, background: '#e9eedf'}, [
    drawText('PASSPORT', 50, 75, {size: 40, isBold: true, color: '#27463a'}),
    drawText('REPUBLIC OF UTOPIA', 340, 75, {size: 34, color: '#27463a'}),
    drawRectangle(50, 130, 240, 320, '#c5d0c0', 8),
    '<circle cx="170" cy="255" r="62" fill="#8c9c8b"/><path d="M70 450a100 115 0 0 1 200 0z" fill="#8c9c8b"/>',
    ...PASSPORT_FIELDS.flatMap(([label, value], index) => [
      drawText(label, 340, 135 + index * 72, {size: 20, color: '#4b6157'}),
      drawText(value, 340, 168 + index * 72, {size: 30, isBold: true}),
    ]),
    ...PASSPORT_ZONE.flatMap((line, lineIndex) =>
      [...line].map((character, index) =>
        drawText(character, 50 + index * 21.8, 615 + lineIndex * 55, {
          size: 28,
          anchor: 'middle',
        }),
      ),
    ),
  ]);
}

function drawCard() {
  const color = '#ffffff';
  return renderSvg({width: 860, height: 540, background: '#1f3f8f'}, [
    '<circle cx="800" cy="40" r="300" fill="#2d55b8"/>',
    drawText('Specimen Bank', 60, 95, {size: 46, isBold: true, color}),
    drawRectangle(60, 165, 115, 88, '#d6bb6c', 14),
    drawText('4111 1111 1111 1111', 60, 345, {size: 64, color}),
    drawText('VALID THRU  12/30', 60, 415, {size: 28, color}),
    drawText('SAMPLE HOLDER', 60, 485, {size: 34, color}),
    drawText('Debit', 800, 485, {size: 38, isBold: true, anchor: 'end', color}),
  ]);
}

function drawWifiCard() {
  return renderSvg({width: 860, height: 540, background: '#fff6e0'}, [
    drawText('Guest Wi-Fi', 430, 150, {
      size: 72,
      isBold: true,
      anchor: 'middle',
    }),
    drawText('Network: Sample Cafe', 430, 290, {size: 46, anchor: 'middle'}),
    drawText('Password: specimen-2468', 430, 380, {size: 46, anchor: 'middle'}),
  ]);
}

function drawRecoveryPhrase() {
  return renderSvg({width: 780, height: 1690, background: '#14161c'}, [
    drawText('Your recovery phrase', 50, 240, {
      size: 54,
      isBold: true,
      color: '#ffffff',
    }),
    drawText('Specimen wallet with no funds', 50, 310, {
      size: 32,
      color: '#a4a9b8',
    }),
    ...RECOVERY_WORDS.flatMap((word, index) => {
      const x = 50 + Math.floor(index / 6) * 350;
      const y = 400 + (index % 6) * 130;
      return [
        drawRectangle(x, y, 330, 100, '#262a36', 20),
        drawText(`${index + 1}. ${word}`, x + 30, y + 63, {color: '#ffffff'}),
      ];
    }),
  ]);
}

async function photographDocument(image, backgroundPath, tiltDegrees) {
  return composeScene(await image.png().toBuffer(), backgroundPath, {
    coverage: 0.85,
    tiltDegrees,
    shear: 0.02,
    quarterTurnCount: 0,
    position: {x: 0.5, y: 0.5},
    glare: {x: 0.7, y: 0.3, opacity: 0.15},
    blurSigma: 0.3,
    exposure: 1,
  });
}

/** Returns `{fileName, data}` for a passport, a bank card, a Wi-Fi card and a recovery phrase. */
export async function createSensitiveSpecimens() {
  const backgroundPaths = Object.values(await getSamplePhotoPaths());
  return [
    {
      fileName: 'specimen-passport.jpg',
      data: await photographDocument(
        await drawPassport(),
        backgroundPaths[3],
        -4,
      ),
    },
    {
      fileName: 'specimen-card.jpg',
      data: await photographDocument(await drawCard(), backgroundPaths[11], 7),
    },
    {
      fileName: 'specimen-wifi.jpg',
      data: await photographDocument(
        await drawWifiCard(),
        backgroundPaths[20],
        -6,
      ),
    },
    {
      fileName: 'Screenshot_specimen-wallet.png',
      data: await (await drawRecoveryPhrase()).png().toBuffer(),
    },
  ];
}
