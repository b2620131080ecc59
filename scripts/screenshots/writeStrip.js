import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const SCREEN_WIDTH = 360;
const BEZEL_WIDTH = 6;
const SCREEN_RADIUS = 40;
const GAP = 24;

const drawRoundedRectangle = (width, height, radius, fill) =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="${width}" height="${height}" rx="${radius}" fill="${fill}"/></svg>`,
  );

/** Arranges screenshots of one `size` side by side in phone frames, as a PNG with a transparent background. */
export async function writeStrip(imagePaths, size, outputPath) {
  const screenHeight = Math.round((SCREEN_WIDTH * size.height) / size.width);
  const frameWidth = SCREEN_WIDTH + 2 * BEZEL_WIDTH;
  const frameHeight = screenHeight + 2 * BEZEL_WIDTH;
  const mask = drawRoundedRectangle(
    SCREEN_WIDTH,
    screenHeight,
    SCREEN_RADIUS,
    'white',
  );
  const frame = drawRoundedRectangle(
    frameWidth,
    frameHeight,
    SCREEN_RADIUS + BEZEL_WIDTH,
    '#3A3D3B',
  );
  const screens = await Promise.all(
    imagePaths.map(imagePath =>
      sharp(imagePath)
        .resize(SCREEN_WIDTH, screenHeight)
        .composite([{input: mask, blend: 'dest-in'}])
        .toBuffer(),
    ),
  );
  const layers = screens.flatMap((screen, index) => {
    const left = index * (frameWidth + GAP);
    return [
      {input: frame, left, top: 0},
      {input: screen, left: left + BEZEL_WIDTH, top: BEZEL_WIDTH},
    ];
  });
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  await sharp({
    create: {
      width: screens.length * (frameWidth + GAP) - GAP,
      height: frameHeight,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(layers)
    .png({palette: true, effort: 10})
    .toFile(outputPath);
}
