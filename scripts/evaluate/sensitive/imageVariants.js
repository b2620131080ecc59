import {range} from 'es-toolkit';
import sharp from 'sharp';
import {composeScene} from '../../training/sensitive/composeScene';
import {createRandom} from '../../training/sensitive/createRandom';

const DIMMED_EXPOSURE = 0.35;

function drawTable(random) {
  const grain = range(160).map(() => {
    const y = random.getNumber(0, 1200);
    return `<path d="M0 ${y} Q600 ${y + random.getNumber(-40, 40)} 1200 ${y}" fill="none"
      stroke="${random.pickItem(['#5d3a1c', '#b98a55'])}" stroke-opacity="0.35" stroke-width="${random.getNumber(1, 7)}"/>`;
  });
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200">
    <rect width="1200" height="1200" fill="#94663a"/>${grain.join('')}</svg>`);
}

function placeOnTable(imagePath, random, conditions) {
  return composeScene(imagePath, drawTable(random), {
    coverage: random.getNumber(0.5, 0.75),
    tiltDegrees: random.getNumber(-20, 20),
    shear: random.getNumber(-0.08, 0.08),
    quarterTurnCount: 0,
    position: {x: random.getNumber(0.2, 0.8), y: random.getNumber(0.2, 0.8)},
    glare: {
      x: random.getNumber(0.3, 0.7),
      y: random.getNumber(0.3, 0.7),
      opacity: 0.25,
    },
    blurSigma: 0.8,
    exposure: 0.9,
    ...conditions,
  });
}

const openImage = imagePath => sharp(imagePath).flatten({background: '#fff'});

const VARIANTS = {
  rotated: (imagePath, random) =>
    openImage(imagePath)
      .rotate(90 * random.getInteger(1, 3))
      .jpeg({quality: 90})
      .toBuffer(),
  dimmed: imagePath =>
    openImage(imagePath)
      .linear(DIMMED_EXPOSURE, 0)
      .jpeg({quality: 80})
      .toBuffer(),
  onTable: (imagePath, random) => placeOnTable(imagePath, random, {}),
  combined: (imagePath, random) =>
    placeOnTable(imagePath, random, {
      quarterTurnCount: random.getInteger(1, 3),
      exposure: DIMMED_EXPOSURE,
    }),
};

export const VARIANT_NAMES = Object.keys(VARIANTS);

/** Returns a JPEG of the image under the named conditions; `seed` selects the angles and positions. */
export function renderVariant(variantName, imagePath, seed) {
  return VARIANTS[variantName](
    imagePath,
    createRandom(`${variantName}/${seed}`),
  );
}
