import path from 'node:path';
import {chunk} from 'es-toolkit';
import sharp from 'sharp';
import {drawText, renderSvg} from '../../dev/sampleGallery/renderSvg';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const GAP = 12;
const LABEL_HEIGHT = 30;

async function writeContactSheet(imagePaths, {width, height}, outputPath) {
  const getPosition = index => ({
    left: GAP + (index % COLUMN_COUNT) * (width + GAP),
    top:
      LABEL_HEIGHT + Math.floor(index / COLUMN_COUNT) * (height + LABEL_HEIGHT),
  });
  const labels = imagePaths.map((imagePath, index) => {
    const {left, top} = getPosition(index);
    return drawText(path.parse(imagePath).name, left, top - 8, {size: 16});
  });
  const layers = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath)
        .resize(width, height, {fit: 'inside'})
        .toBuffer(),
      ...getPosition(index),
    })),
  );
  const canvas = {
    width: GAP + Math.min(imagePaths.length, COLUMN_COUNT) * (width + GAP),
    height: getPosition(imagePaths.length - 1).top + height + GAP,
    background: '#dfe5e1',
  };
  await (await renderSvg(canvas, labels)).composite(layers).toFile(outputPath);
  return outputPath;
}

/** Arranges screenshots of one `size` on labelled sheets, `<pathPrefix>-1.png` and so on. Returns their paths. */
export function writeContactSheets(imagePaths, size, pathPrefix) {
  return Promise.all(
    chunk(imagePaths, COLUMN_COUNT * ROW_COUNT).map((paths, index) =>
      writeContactSheet(paths, size, `${pathPrefix}-${index + 1}.png`),
    ),
  );
}
