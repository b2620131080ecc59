import {createBirpc} from 'birpc';
import {Encoder} from 'cbor-x';
import {isPlainObject, mapValues} from 'es-toolkit';

const encoder = new Encoder({
  useRecords: false,
  tagUint8Array: true,
  copyBuffers: true,
});

/**
 * RPC over an open WebSocket, for both ends. Functions and abort signals inside
 * objects cross as references, so a whole platform object can be sent.
 * `rootFunction` answers the other end's `callRoot`.
 */
export function createChannel(socket, rootFunction) {
  const localFunctions = [rootFunction];

  function marshalValue(value) {
    if (typeof value === 'function') {
      return {$functionId: localFunctions.push(value) - 1};
    }
    if (value instanceof AbortSignal) {
      const subscribeToAbort = listener =>
        value.addEventListener('abort', () => listener());
      return {
        $signal: marshalValue({isAborted: value.aborted, subscribeToAbort}),
      };
    }
    return isPlainObject(value) ? mapValues(value, marshalValue) : value;
  }

  function createSignal({isAborted, subscribeToAbort}) {
    const controller = new AbortController();
    subscribeToAbort(() => controller.abort());
    return isAborted ? AbortSignal.abort() : controller.signal;
  }

  function unmarshalValue(value) {
    if (!isPlainObject(value)) {
      return value;
    }
    if ('$functionId' in value) {
      return (...args) => callRemote(value.$functionId, args);
    }
    return value.$signal
      ? createSignal(unmarshalValue(value.$signal))
      : mapValues(value, unmarshalValue);
  }

  // The CBOR form of an Error has no `code`, so errors travel as plain objects.
  async function callLocal(functionId, args) {
    try {
      return {
        result: marshalValue(
          await localFunctions[functionId](...args.map(unmarshalValue)),
        ),
      };
    } catch ({message, code}) {
      return {error: {message, code}};
    }
  }

  async function callRemote(functionId, args) {
    const {result, error} = await rpc.callLocal(
      functionId,
      args.map(marshalValue),
    );
    if (error) {
      throw Object.assign(new Error(error.message), {code: error.code});
    }
    return unmarshalValue(result);
  }

  socket.binaryType = 'arraybuffer';
  const rpc = createBirpc(
    {callLocal},
    {
      post: data => socket.send(data),
      on: listener =>
        socket.addEventListener('message', event => listener(event.data)),
      serialize: message => encoder.encode(message).slice(),
      deserialize: data => encoder.decode(new Uint8Array(data)),
      // A system dialog waits for the user indefinitely.
      timeout: -1,
    },
  );
  return {callRoot: (...args) => callRemote(0, args)};
}
