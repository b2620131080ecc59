import {setImmediate} from 'node:timers/promises';
import {mapValues} from 'es-toolkit';
import {InferenceSession, Tensor} from 'onnxruntime-node';

const isSubarray = array => array.byteLength !== array.buffer.byteLength;

function toTensor({type, data, dims}, name) {
  if (['float16', 'string'].includes(type)) {
    throw new Error(`Feed "${name}" has the unsupported type ${type}`);
  }
  // onnxruntime-react-native ignores byteOffset and would read other values.
  if (isSubarray(data)) {
    throw new Error(
      `Feed "${name}" is a subarray: byteOffset ${data.byteOffset}, byteLength ${data.byteLength} of ${data.buffer.byteLength}`,
    );
  }
  return new Tensor(type, data, dims);
}

/** Stands in for onnxruntime-react-native. */
export function createInference(device, {onExit}) {
  const sessions = new Set();
  let lastEndTime = 0;
  onExit(async () => {
    // A run that is already queued finishes in the next task.
    await setImmediate();
    await Promise.all([...sessions].map(session => session.release()));
  });

  // onnxruntime-node blocks the thread, so concurrent calls run one after another.
  async function recordBusyTime(operation) {
    const startTime = performance.now();
    const result = await operation();
    const endTime = performance.now();
    device.nativeBusyMs += endTime - Math.max(startTime, lastEndTime);
    lastEndTime = endTime;
    return result;
  }

  return {
    async createSession(pathOrBytes) {
      // onnxruntime-react-native parses the whole buffer.
      if (typeof pathOrBytes !== 'string' && isSubarray(pathOrBytes)) {
        throw new Error('pathOrBytes is a subarray; expected a whole array');
      }
      const session = await recordBusyTime(() =>
        InferenceSession.create(pathOrBytes, {
          intraOpNumThreads: device.state.inferenceThreadCount,
          interOpNumThreads: 1,
          logSeverityLevel: 3,
        }),
      );
      sessions.add(session);
      return {
        async run(feeds) {
          const tensors = mapValues(feeds, toTensor);
          const outputs = await recordBusyTime(() => session.run(tensors));
          return mapValues(outputs, ({type, data, dims}) => ({
            type,
            data,
            dims: [...dims],
          }));
        },
        async release() {
          sessions.delete(session);
          await session.release();
        },
      };
    },
  };
}
