import {startPhone} from './support/startPhone';

const REQUEST = {
  inputPath: '/phone/in.mp4',
  outputPath: '/phone/out.mp4',
  videoBitrate: 1000000,
  takenAt: 0,
};

test.each(['file:/phone/out.jpg', 'file:///phone/out.jpg'])(
  'converts the compressor result %s to a path',
  async uri => {
    const {platform, hybridObjects} = await startPhone({os: 'android'});
    hybridObjects.Compressor.image_compress.mockResolvedValue(uri);

    expect(
      await platform.imageCompressor.compressJpeg('/phone/in.jpg', {
        quality: 0.8,
      }),
    ).toBe('/phone/out.jpg');
  },
);

test('rejects an empty compressor result', async () => {
  const {platform, hybridObjects} = await startPhone({os: 'android'});
  hybridObjects.Compressor.image_compress.mockResolvedValue('');

  await expect(
    platform.imageCompressor.compressJpeg('/phone/in.jpg', {quality: 0.8}),
  ).rejects.toMatchObject({code: 'TRANSCODE_FAILED'});
});

test('rejects with DECODE_FAILED when the compressor cannot read the photo', async () => {
  const {platform, hybridObjects} = await startPhone({os: 'android'});
  hybridObjects.Compressor.image_compress.mockRejectedValue(
    new Error('bitmap is null'),
  );

  await expect(
    platform.imageCompressor.compressJpeg('/phone/in.jpg', {quality: 0.8}),
  ).rejects.toMatchObject({code: 'DECODE_FAILED'});
});

test('reports only the progress of its own output', async () => {
  const {platform, emitEvent} = await startPhone({os: 'android'});
  const onProgress = jest.fn();
  const transcoding = platform.videoTranscoder.transcode({
    ...REQUEST,
    onProgress,
  });

  emitEvent('VideoTranscoder.progress', {
    outputPath: '/phone/other.mp4',
    fraction: 0.9,
  });
  emitEvent('VideoTranscoder.progress', {
    outputPath: REQUEST.outputPath,
    fraction: 0.5,
  });
  await transcoding;

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('cancels the native export when the signal aborts', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  const controller = new AbortController();
  const transcoding = platform.videoTranscoder.transcode({
    ...REQUEST,
    signal: controller.signal,
  });

  controller.abort();
  await transcoding;

  expect(nativeModules.VideoTranscoder.cancel).toHaveBeenCalledWith(
    REQUEST.outputPath,
  );
});
