import path from 'node:path';
import {escape, once} from 'es-toolkit';
import sharp from 'sharp';

const FONTS_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');

// Rendering text with a fontfile adds that font to fontconfig, so SVG text needs no system font.
const registerFonts = once(async () => {
  for (const weight of ['Regular', 'Bold']) {
    const fontfile = path.join(
      FONTS_DIRECTORY,
      `PlusJakartaSans-${weight}.ttf`,
    );
    await sharp({text: {text: 'a', fontfile}})
      .raw()
      .toBuffer();
  }
});

export function drawText(
  text,
  x,
  y,
  {size = 36, color = '#1c1c1e', anchor = 'start', isBold = false} = {},
) {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${color}" text-anchor="${anchor}" font-weight="${isBold ? 700 : 400}">${escape(text)}</text>`;
}

export function drawRectangle(x, y, width, height, color, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

/** Returns a sharp pipeline of the SVG `elements` on a `background` colour. */
export async function renderSvg({width, height, background}, elements) {
  await registerFonts();
  const content = [
    drawRectangle(0, 0, width, height, background),
    ...elements,
  ].join('');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Plus Jakarta Sans">${content}</svg>`,
    ),
  );
}
