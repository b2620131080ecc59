import {writeFile} from 'node:fs/promises';
import {createError, ErrorCode} from '../../src/utils/errors';
import {createMp4, DEFAULT_MOVIE} from './createMp4';

/** A 12 MB video asset. `movie` changes the file and the other options change the asset. */
export function createVideoAsset({movie, ...fields} = {}) {
  const {width, height, durationMs, createdAt} = DEFAULT_MOVIE;
  const data = createMp4({mediaBytes: 12e6, ...movie});
  return {
    type: 'video',
    data,
    bytes: data.length,
    width,
    height,
    durationMs,
    takenAt: createdAt,
    ...fields,
  };
}

/** Replaces FFmpeg with a transcoder that writes a 4 MB H.265 movie changed by `output`. Returns its mock. */
export function mockTranscoder(
  {platform},
  {output, canEncodeHevc = true, canEncodeHdr = true} = {},
) {
  jest
    .spyOn(platform.videoTranscoder, 'getCapabilities')
    .mockResolvedValue({canEncodeHevc, canEncodeHdr});
  return jest
    .spyOn(platform.videoTranscoder, 'transcode')
    .mockImplementation(({outputPath}) =>
      writeFile(
        outputPath,
        createMp4({codec: 'hvc1', mediaBytes: 4e6, ...output}),
      ),
    );
}

/** Makes the next call of `transcode` stop at 40% until it is aborted. Resolves to a function that fails it. */
export function stallNextTranscode(transcode) {
  return new Promise(onStalled => {
    transcode.mockImplementationOnce(
      async ({outputPath, onProgress, signal}) => {
        await writeFile(outputPath, 'partial output');
        onProgress(0.4);
        await new Promise((resolve, reject) => {
          const rejectIfAborted = () =>
            signal.aborted &&
            reject(createError(ErrorCode.CANCELLED, 'Transcoding was aborted'));
          signal.addEventListener('abort', rejectIfAborted);
          rejectIfAborted();
          onStalled(reject);
        });
      },
    );
  });
}

/** Queues every candidate of `kind`. */
export async function enqueueCandidates(
  {services},
  kind,
  {keepOriginal = false} = {},
) {
  await services.library.syncLibrary();
  const candidates = await services.compression.listCandidates(kind);
  await services.compression.enqueueJobs(
    kind,
    candidates.map(({assetId}) => assetId),
    {keepOriginal},
  );
}

/** Compresses every candidate of `kind` and returns the batch. */
export async function compressCandidates(app, kind, options) {
  await enqueueCandidates(app, kind, options);
  await app.services.compression.runQueue(kind);
  return app.services.compression.getBatch(kind);
}

export function hasWorkDirectory({platform: {files}}, kind) {
  return files.exists(`${files.cacheDirectory}/compression/${kind}`);
}
