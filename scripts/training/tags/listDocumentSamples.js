import {range} from 'es-toolkit';
import {pickScene} from '../sensitive/composeScene';
import {createRandom} from '../sensitive/createRandom';
import {listSamples, renderSample} from '../sensitive/listSamples';
import {DOCUMENT_TEMPLATES} from './documentTemplates';

const SAMPLES_PER_TEMPLATE = 50;
const SENSITIVE_TEMPLATE_TAGS = {
  'card front': ['bank card'],
  'card back': ['bank card'],
  'passport page': ['passport', 'document'],
  'other identity card': ['id card', 'document'],
  'boarding pass': ['ticket'],
  receipt: ['receipt', 'document'],
  'empty login form': ['screenshot'],
  'security settings': ['screenshot'],
};

function createOwnSample(template, index, {seed, backgroundPaths}) {
  const random = createRandom(`${seed}/${template.tags[0]}/${index}`);
  return {
    tags: template.tags,
    svg: template.draw(random).svg,
    scene: random.flipCoin(0.6) ? pickScene(random) : null,
    backgroundPath: random.pickItem(backgroundPaths),
    flatWidth: random.getInteger(360, 900),
  };
}

/** Synthetic documents, flat or composed onto one of `backgroundPaths` as if photographed. */
export function listDocumentSamples(options) {
  const sensitiveSamples = listSamples(options);
  const samples = [
    ...DOCUMENT_TEMPLATES.flatMap(template =>
      range(SAMPLES_PER_TEMPLATE).map(index =>
        createOwnSample(template, index, options),
      ),
    ),
    ...Object.entries(SENSITIVE_TEMPLATE_TAGS).flatMap(([name, tags]) =>
      sensitiveSamples
        .filter(sample => sample.templateName === name)
        .slice(0, SAMPLES_PER_TEMPLATE)
        .map(sample => ({...sample, tags})),
    ),
  ];
  return samples.map((sample, index) => ({
    tags: sample.tags,
    groupId: index,
    readImage: () => renderSample(sample),
  }));
}
