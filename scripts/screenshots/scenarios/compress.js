import fs from 'node:fs';
import sharp from 'sharp';
import {getSamplePhotoPaths} from '../../../dev/sampleGallery/sampleSources';

const PRO_OPTIONS = {state: 'onboarded', isPro: true};

async function openCandidates({app, t, navigate, callService}, kind) {
  await callService('library.syncLibrary');
  await navigate('Compress', {kind});
  await app.getByRole('button', {name: t('common.selectAll')}).waitFor();
}

async function openSheet({app, t}) {
  await app.getByRole('button', {name: t('common.selectAll')}).click();
  await app.getByRole('button', {name: /·/}).last().click();
}

function pressButton({app, t}, key) {
  return app.getByRole('button', {name: t(key), exact: true}).click();
}

async function captureCards({app, t, capture, callService}, stepName) {
  await callService('scan.runScan');
  await app
    .getByText(t('compress.photo.title'))
    .first()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await capture(stepName);
}

/** Adds a CMYK photo, which is skipped, and a truncated one, which fails. Both sort near the top. */
async function addProblemPhotos(controls) {
  const [cmykSource, truncatedSource] = Object.values(
    await getSamplePhotoPaths(),
  );
  controls.addAssets([
    {
      data: await sharp(cmykSource).toColourspace('cmyk').jpeg().toBuffer(),
      bytes: 4.4e6,
    },
    {data: fs.readFileSync(truncatedSource).subarray(0, -100), bytes: 4.2e6},
  ]);
}

export default {
  lockedCards: {
    options: {state: 'onboarded'},
    run: preview => captureCards(preview),
  },

  videos: {
    options: PRO_OPTIONS,
    async run(preview) {
      const {app, t, capture, restartApp, navigate} = preview;
      await captureCards(preview, 'cards');
      await openCandidates(preview, 'video');
      await capture('candidates');
      await app.getByRole('checkbox').first().click();
      await capture('selected');
      await openSheet(preview);
      await capture('choice');
      await pressButton(preview, 'compress.start');
      await app
        .locator('[role=progressbar]:not([aria-valuenow="0"])')
        .last()
        .waitFor();
      await capture('running');
      await restartApp();
      await captureCards(preview, 'pausedCard');
      await navigate('Compress', {kind: 'video'});
      await app.getByText(t('compress.pausedHint')).waitFor();
      await capture('paused');
    },
  },

  replacedPhotos: {
    options: PRO_OPTIONS,
    async run(preview) {
      const {app, t, controls, capture} = preview;
      await addProblemPhotos(controls);
      await openCandidates(preview, 'photo');
      await openSheet(preview);
      await pressButton(preview, 'compress.start');
      await controls.waitForDialog('trash');
      controls.answerDialog('cancel');
      await capture('awaitingTrash');
      await app.getByRole('button', {name: /·/}).last().click();
      await controls.waitForDialog('trash');
      controls.answerDialog('confirm');
      await app.getByText(t('compress.replacedHint')).waitFor();
      await capture('done');
    },
  },

  keptPhotos: {
    options: PRO_OPTIONS,
    async run(preview) {
      const {app, t, capture} = preview;
      await openCandidates(preview, 'photo');
      await app.getByRole('checkbox').first().click();
      await app.getByRole('button', {name: /·/}).last().click();
      await app.getByText(t('compress.keepBoth'), {exact: true}).click();
      await pressButton(preview, 'compress.start');
      await app.getByText(t('compress.keptHint')).waitFor();
      await capture();
    },
  },

  noEncoder: {
    options: PRO_OPTIONS,
    async run({app, t, capture, navigate, stubMethod}) {
      await stubMethod('platform.videoTranscoder.getCapabilities', {
        value: {canEncodeHevc: false, canEncodeHdr: false},
      });
      await navigate('Compress', {kind: 'video'});
      await app
        .getByRole('heading', {name: t('compress.unsupportedTitle')})
        .waitFor();
      await capture();
    },
  },

  fullDisk: {
    options: {...PRO_OPTIONS, freeBytes: 150e6},
    async run(preview) {
      await openCandidates(preview, 'video');
      await openSheet(preview);
      await pressButton(preview, 'compress.start');
      await preview.app
        .getByText(preview.t('compress.noResultTitle'))
        .waitFor();
      await preview.capture();
    },
  },

  empty: {
    options: {state: 'empty', isPro: true},
    async run({app, t, capture, navigate}) {
      await navigate('Compress', {kind: 'photo'});
      await app.getByText(t('compress.photo.empty')).waitFor();
      await capture();
    },
  },
};
