import {range} from 'es-toolkit';
import {VECTOR_SIZE} from './vectors';

/** Wraps `load` so that it runs on first use, and again after a failure. */
function createLazyValue(load) {
  let promise = null;
  return {
    get() {
      promise ??= load().catch(error => {
        promise = null;
        throw error;
      });
      return promise;
    },
    getIfLoaded: () => promise?.catch(() => null),
  };
}

/** The lexicon and the two encoders of an installed search pack, each loaded when needed. */
export function createSearchModel(platform, {version, directory, metadata}) {
  const {imageEncoder, textEncoder, lexiconFileName} = metadata;
  const createLazySession = ({fileName}) =>
    createLazyValue(() =>
      platform.inference.createSession(`${directory}/${fileName}`),
    );
  const imageSession = createLazySession(imageEncoder);
  const textSession = createLazySession(textEncoder);
  const lexicon = createLazyValue(async () =>
    JSON.parse(
      await platform.files.readText(`${directory}/${lexiconFileName}`),
    ),
  );

  return {
    version,
    inputSize: imageEncoder.inputSize,
    getLexicon: lexicon.get,

    async encodeImage(pixelTensor) {
      const session = await imageSession.get();
      const outputs = await session.run({
        [imageEncoder.inputName]: pixelTensor,
      });
      return outputs[imageEncoder.outputName].data;
    },

    /** Maps each of `names` that is in the vocabulary to its vector. */
    async encodeConcepts(names) {
      const {concepts} = await lexicon.get();
      const knownNames = names.filter(name => concepts.includes(name));
      if (knownNames.length === 0) {
        return new Map();
      }
      const session = await textSession.get();
      const outputs = await session.run({
        [textEncoder.inputName]: {
          type: 'int32',
          data: Int32Array.from(knownNames, name => concepts.indexOf(name)),
          dims: [knownNames.length],
        },
      });
      const {data} = outputs[textEncoder.outputName];
      return new Map(
        range(knownNames.length).map(index => [
          knownNames[index],
          data.subarray(index * VECTOR_SIZE, (index + 1) * VECTOR_SIZE),
        ]),
      );
    },

    async release() {
      for (const session of [imageSession, textSession]) {
        await (await session.getIfLoaded())?.release();
      }
    },
  };
}
