import {mapValues} from 'es-toolkit';
import {InferenceSession, Tensor} from 'onnxruntime-react-native';

/** onnxruntime-react-native rejects with strings. */
function rethrowAsError(reason) {
  throw reason instanceof Error ? reason : new Error(String(reason));
}

export const inference = {
  async createSession(pathOrBytes) {
    const session =
      await InferenceSession.create(pathOrBytes).catch(rethrowAsError);

    return {
      async run(feeds) {
        const tensors = mapValues(
          feeds,
          ({type, data, dims}) => new Tensor(type, data, dims),
        );
        const outputs = await session.run(tensors).catch(rethrowAsError);
        return mapValues(outputs, ({type, data, dims}) => ({type, data, dims}));
      },
      release: () => session.release(),
    };
  },
};
