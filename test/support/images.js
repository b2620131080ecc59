import sharp from 'sharp';
import {drawText, renderSvg} from '../../dev/sampleGallery/renderSvg';
import {getSamplePhotoPaths} from '../../dev/sampleGallery/sampleSources';

/** Names of sharp, well-lit sample photos. */
export const PHOTOS = {
  bicycle: 'nicolas-picard-208276',
  bird: 'david-klaasen-54203',
  city: 'matt-barrett-339981',
  deer: 'teddy-kelley-109202',
  forest: 'jeremy-bishop-330225',
  grass: 'ilnur-kalimullin-218996',
  mountain: 'christoph-bengtsson-lissalde-80291',
  people: 'friends',
  temple: 'oskar-vertetics-53043',
  waterfall: 'wil-stewart-18242',
};

/**
 * Encodes a sample photo as JPEG. `photo` is a name or an index into
 * `getSamplePhotoPaths()`; `brightness` is a factor.
 */
export async function createPhoto(
  photo,
  {width = 800, quality = 90, blurSigma = 0, brightness = 1} = {},
) {
  const paths = await getSamplePhotoPaths();
  const image = sharp(paths[photo] ?? Object.values(paths)[photo])
    .resize({width})
    .linear(brightness, 0);
  return (blurSigma > 0 ? image.blur(blurSigma) : image)
    .jpeg({quality})
    .toBuffer();
}

/** Encodes black `lines` of text on white as PNG. */
export async function createTextImage(
  lines,
  {width = 800, fontSize = 40} = {},
) {
  const lineHeight = fontSize * 1.8;
  const height = Math.max(width, Math.ceil((lines.length + 2) * lineHeight));
  const elements = lines.map((line, index) =>
    drawText(line, fontSize, (index + 1.5) * lineHeight, {size: fontSize}),
  );
  return (await renderSvg({width, height, background: 'white'}, elements))
    .png()
    .toBuffer();
}
