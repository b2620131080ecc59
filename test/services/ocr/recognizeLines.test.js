import {recognizeLines} from '../../../src/services/ocr/recognizeLines';

const BOX = {x: 300, y: 50, width: 600, height: 20, angle: 0};

async function readLine({forward, flipped}) {
  const models = {
    recognizeLine: async (image, box) => ({
      box,
      ...(box.angle === 0 ? forward : flipped),
    }),
  };
  return (await recognizeLines(models, null, [BOX])).map(line => line.text);
}

test('prefers passport fillers to their more confident upside-down reading', async () => {
  const flipped = {text: 'P<UTOSAMPLE<<<<<<<<', confidence: 0.85};
  expect(
    await readLine({
      forward: {text: '>'.repeat(30), confidence: 0.99},
      flipped,
    }),
  ).toEqual([flipped.text]);
});

test('drops a line that is illegible in both directions', async () => {
  expect(
    await readLine({
      forward: {text: 'rn1', confidence: 0.4},
      flipped: {text: 'Lw', confidence: 0.3},
    }),
  ).toEqual([]);
});
