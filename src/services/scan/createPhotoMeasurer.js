import measureGraph from '../../assets/graphs/scanMeasure.generated';
import {computePixelChecksum, toPixelTensor} from '../library/readPixels';
import {computeFingerprint} from './computeFingerprint';
import {computeSharpness} from './computeSharpness';
import {createLazySession} from './createLazySession';

export function createPhotoMeasurer(platform) {
  const session = createLazySession(platform, measureGraph);

  return {
    async measurePixels(pixels) {
      const outputs = await session.run({pixels: toPixelTensor(pixels)});
      return {
        sharpness: computeSharpness(
          outputs.tileEnergies.data,
          outputs.tileVariances.data,
        ),
        brightness: outputs.meanLuma.data[0] / 255,
        pixelChecksum: computePixelChecksum(pixels),
        fingerprint: computeFingerprint(outputs),
      };
    },

    release: session.release,
  };
}
