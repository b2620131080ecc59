import {runAbortable} from './cancellation';
import {subscribeToNativeEvent, VideoTranscoder} from './nativeModules';

export const videoTranscoder = {
  getCapabilities: () => VideoTranscoder.getCapabilities(),

  async transcode({onProgress, signal, ...options}) {
    const unsubscribe = subscribeToNativeEvent(
      VideoTranscoder,
      'VideoTranscoder.progress',
      ({outputPath, fraction}) => {
        if (outputPath === options.outputPath) {
          onProgress?.(fraction);
        }
      },
    );
    try {
      await runAbortable(
        signal,
        () => VideoTranscoder.transcode(options),
        () => VideoTranscoder.cancel(options.outputPath),
      );
    } finally {
      unsubscribe();
    }
  },
};
