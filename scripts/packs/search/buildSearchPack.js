import fs from 'node:fs';
import path from 'node:path';
import {VECTOR_SIZE} from '../../../src/services/content/vectors';
import {GraphBuilder} from '../../onnx/GraphBuilder';
import {
  INPUT_SIZE,
  addBackbones,
  loadBackboneModels,
} from './encoder/addBackbones';
import {addEmbedding} from './encoder/addEmbedding';
import {readNetwork} from './encoder/denseNetwork';
import {createInt8Precision} from './encoder/precision';
import {createTextVectors} from './encoder/vectorLayout';
import {createConcepts} from './vocabulary/createConcepts';
import {createLexicon} from './vocabulary/createLexicon';
import {loadImageNetClasses} from './vocabulary/loadImageNetClasses';
import detectorRanges from './weights/detectorRanges.generated.json';

const CLASSIFIER_SIZE = 192;
const METADATA = {
  imageEncoder: {
    fileName: 'imageEncoder.onnx',
    inputName: 'image',
    outputName: 'embedding',
    inputSize: INPUT_SIZE,
  },
  textEncoder: {
    fileName: 'textEncoder.onnx',
    inputName: 'conceptIds',
    outputName: 'embeddings',
  },
  lexiconFileName: 'lexicon.json',
};

export async function loadSearchModel() {
  const tagHead = readNetwork('tagHead');
  return {
    tagHead,
    instanceProjection: readNetwork('instanceProjection'),
    concepts: createConcepts(await loadImageNetClasses(), tagHead.tagNames),
  };
}

async function buildImageEncoder(searchModel) {
  const builder = new GraphBuilder();
  const outputs = addBackbones(builder, await loadBackboneModels(), {
    classifierSize: CLASSIFIER_SIZE,
    detectorPrecision: createInt8Precision(builder, detectorRanges),
  });
  builder.addOutput(
    METADATA.imageEncoder.outputName,
    'FLOAT',
    [1, VECTOR_SIZE],
    addEmbedding(builder, searchModel, outputs),
  );
  return builder.serializeModel();
}

function buildTextEncoder(concepts) {
  const {inputName, outputName} = METADATA.textEncoder;
  const builder = new GraphBuilder();
  const embeddings = builder.addNode('Gather', [
    builder.addConstant(createTextVectors(concepts), [
      concepts.length,
      VECTOR_SIZE,
    ]),
    builder.addInput(inputName, 'INT32', ['count']),
  ]);
  builder.addOutput(outputName, 'FLOAT', ['count', VECTOR_SIZE], embeddings);
  return builder.serializeModel();
}

export async function buildSearchPack(outputDirectory) {
  const searchModel = await loadSearchModel();
  const writeFile = (fileName, data) =>
    fs.writeFileSync(path.join(outputDirectory, fileName), data);
  writeFile(
    METADATA.imageEncoder.fileName,
    await buildImageEncoder(searchModel),
  );
  writeFile(
    METADATA.textEncoder.fileName,
    buildTextEncoder(searchModel.concepts),
  );
  writeFile(
    METADATA.lexiconFileName,
    JSON.stringify(createLexicon(searchModel.concepts)),
  );
  return {metadata: METADATA};
}
