import {base64} from '@scure/base';

/** Opens one of the small ONNX graphs in src/assets/graphs. */
export function createBundledSession(platform, modelBase64) {
  return platform.inference.createSession(base64.decode(modelBase64));
}
