import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {probeVideo} from '../../scripts/evaluate/compression/inspectMedia';
import {openPreview} from '../support/openPreview';

const CREATION_TIME = '2024-04-13T20:35:30.000000Z';
const LOCATION = '-34.9011-056.1645/';

/** Writes 300 MB of H.264. Strong noise fills that size with few frames, which keeps the encoding short. */
function generateVideo(outputPath) {
  return promisify(execFile)(
    'ffmpeg',
    [
      [
        '-v',
        'error',
        '-f',
        'lavfi',
        '-i',
        'testsrc2=size=1280x720:rate=30,noise=alls=100:allf=t',
      ],
      ['-f', 'lavfi', '-i', 'sine', '-c:a', 'aac', '-fs', '300M'],
      [
        '-c:v',
        'libx264',
        '-preset',
        'ultrafast',
        '-tune',
        'zerolatency',
        '-qp',
        '16',
      ],
      [
        '-metadata',
        `creation_time=${CREATION_TIME}`,
        '-metadata',
        `location=${LOCATION}`,
        outputPath,
      ],
    ].flat(),
  );
}

let workDirectory;

beforeEach(async () => {
  workDirectory = await mkdtemp(join(tmpdir(), 'rollsift-'));
});

afterEach(() => rm(workDirectory, {recursive: true}));

test('a 300 MB video becomes about 100 MB of H.265 with the same capture date and location', async () => {
  const originalPath = join(workDirectory, 'original.mov');
  await generateVideo(originalPath);
  const original = await probeVideo(originalPath);
  expect(Number(original.format.size)).toBeCloseTo(300e6, -7);
  const {app, controls} = await openPreview({
    state: 'empty',
    isPro: true,
    assets: [{path: originalPath, assetId: 'original'}],
  });

  await app.getByRole('button', {name: /Compress videos.*save about/}).click();
  await app.getByRole('checkbox').click();
  await app.getByRole('button', {name: 'Compress 1 video'}).click();
  await app.getByRole('button', {name: 'Start'}).click();
  await controls.waitForDialog('trash');
  controls.answerDialog('confirm');
  await app.getByText('The originals are in the Trash').waitFor();

  const [resultAssetId] = controls.listAssetIds();
  const {streams, format} = await probeVideo(
    controls.getAssetPath(resultAssetId),
  );
  expect(streams).toMatchObject([
    {
      codec_name: 'hevc',
      width: 1280,
      height: 720,
      nb_frames: original.streams[0].nb_frames,
    },
    {codec_name: 'aac'},
  ]);
  expect(Math.abs(format.size - 100e6)).toBeLessThan(10e6);
  expect(Date.parse(format.tags.creation_time)).toBe(Date.parse(CREATION_TIME));
  expect(format.tags.location).toBe(LOCATION);
  expect(controls.listTrashedAssetIds()).toEqual(['original']);
});
