import {range} from 'es-toolkit';
import sharp from 'sharp';
import {composeScene, pickScene} from './composeScene';
import {createRandom} from './createRandom';
import {CARD_TEMPLATES} from './templates/cardTemplates';
import {EVERYDAY_TEMPLATES} from './templates/everydayTemplates';
import {PASSPORT_TEMPLATES} from './templates/passportTemplates';
import {PASSWORD_TEMPLATES} from './templates/passwordTemplates';

const TEMPLATES = [
  ...PASSPORT_TEMPLATES,
  ...CARD_TEMPLATES,
  ...PASSWORD_TEMPLATES,
  ...EVERYDAY_TEMPLATES,
];
// Of every five samples of a template, three fit the weights, one calibrates them and one tests them.
const SPLITS = ['training', 'training', 'training', 'calibration', 'test'];

function createSample(template, index, {seed, backgroundPaths}) {
  const random = createRandom(`${seed}/${template.name}/${index}`);
  const {svg, isScreen} = template.draw(random);
  const isPhotographed = random.flipCoin(isScreen ? 0.15 : 0.75);
  return {
    templateName: template.name,
    type: template.type,
    split: SPLITS[index % SPLITS.length],
    svg,
    scene: isPhotographed ? pickScene(random) : null,
    backgroundPath: random.pickItem(backgroundPaths),
    // Scans and downloaded images are flat but often small.
    flatWidth: random.getInteger(360, 900),
  };
}

/** Describes every synthetic sample. Each has its own random source, so editing a template changes no other. */
export function listSamples(options) {
  return TEMPLATES.flatMap(template =>
    range(template.count).map(index => createSample(template, index, options)),
  );
}

/** Returns a sample as a JPEG. */
export async function renderSample({svg, scene, backgroundPath, flatWidth}) {
  const document = await sharp(Buffer.from(svg))
    .png({compressionLevel: 0})
    .toBuffer();
  return scene
    ? composeScene(document, backgroundPath, scene)
    : sharp(document)
        .flatten({background: '#fff'})
        .resize(flatWidth)
        .jpeg({quality: 80})
        .toBuffer();
}
