import fs from 'node:fs';
import {getSamplePhotoPaths} from '../../../dev/sampleGallery/sampleSources';

const MB = 1e6;

const pressButton = (app, name) =>
  app.getByRole('button', {name, exact: true}).last().click();

async function scrollDown({app, page}, distance) {
  const {width, height} = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
  await app.waitForTimeout(300);
}

async function confirmTrash({app, controls}) {
  await app.getByTestId('confirm-trash').click();
  await controls.waitForDialog('trash');
  controls.answerDialog('confirm');
}

async function trashCategory({callService, controls}, category) {
  const entries = await callService('cleanup.listCategoryEntries', category);
  if (entries.length > 0) {
    controls.setDialogAnswer('trash', 'confirm');
    await callService(
      'trash.trashItems',
      entries.map(entry => entry.assetId),
      {category},
    );
  }
}

async function dragCard({app, page}, distance) {
  const box = await app.getByTestId('swipe-card').boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, {steps: 8});
}

async function captureHistory(preview) {
  await preview.navigate('RecentlyTrashed');
  await trashCategory(preview, 'duplicates');
  await trashCategory(preview, 'oldScreenshots');
  await preview.capture();
}

export default {
  home: {
    async run(preview) {
      await preview.capture('top');
      await scrollDown(preview, 560);
      await preview.capture('categories');
      await scrollDown(preview, 3000);
      await preview.capture('end');
    },
  },
  scanning: {
    options: {state: 'onboarded'},
    async run(preview) {
      await preview.app.getByTestId('reclaim-bytes').waitFor();
      await preview.capture();
      await scrollDown(preview, 3000);
      await preview.capture('waitingForModels');
    },
  },
  waitingForCharger: {
    options: {isCharging: false},
    async run({app, t, controls, capture, callService}) {
      controls.addAssets([
        {data: fs.readFileSync(Object.values(await getSamplePhotoPaths())[0])},
      ]);
      await callService('scan.runScan');
      await app
        .getByText(t('clean.home.burstsNeedCharger'))
        .evaluate(element => element.scrollIntoView({block: 'center'}));
      await capture();
    },
  },
  emptyLibrary: {
    options: {state: 'empty'},
    async run({capture, navigate}) {
      await capture();
      await navigate('RecentlyTrashed');
      await capture('history');
    },
  },
  nothingToClean: {
    options: {isPro: true},
    async run(preview) {
      await preview.callService('entitlement.refreshEntitlement');
      await preview.capture('pro');
      const {categories} = await preview.callService('cleanup.getSummary');
      for (const {category} of categories) {
        await trashCategory(preview, category);
      }
      await preview.app.getByText(preview.t('clean.empty.title')).waitFor();
      await preview.capture();
    },
  },
  groups: {
    async run(preview) {
      const {app, t, capture, navigate} = preview;
      await navigate('GroupReview', {category: 'bursts'});
      await capture('bursts');
      await app.getByTestId('member-tile').getByRole('button').first().click();
      await capture('compare');
      await pressButton(app, t('common.back'));
      await navigate('Clean');
      await navigate('GroupReview', {category: 'duplicates'});
      await capture('duplicates');
      await app
        .getByRole('button', {name: t('clean.groups.keepAll')})
        .first()
        .click();
      await capture('keptAll');
      await app.getByTestId('trash-look-alikes').click();
      await capture('confirmation');
      await confirmTrash(preview);
      await app.getByText(t('clean.empty.title')).waitFor();
      await capture('done');
    },
  },
  list: {
    async run({app, capture, navigate}) {
      await navigate('CategoryList', {category: 'blurry'});
      await capture('noneSelected');
      await app.getByRole('checkbox').nth(0).click();
      await app.getByRole('checkbox').nth(2).click();
      await capture('selected');
      await navigate('Clean');
      await navigate('CategoryList', {category: 'oldScreenshots'});
      await capture('screenshots');
    },
  },
  quota: {
    async run(preview) {
      const {app, t, capture, navigate, callService, controls} = preview;
      await navigate('CategoryList', {category: 'largeVideos'});
      await pressButton(app, t('common.selectAll'));
      await capture('videos');
      await app.getByTestId('trash-selected').click();
      await capture('partial');
      await confirmTrash(preview);
      await app.getByText(t('clean.quota.limitTitle')).waitFor();
      await capture('offer');
      await pressButton(app, t('common.notNow'));

      const {remainingBytes} = await callService('trash.getQuota');
      const assetIds = controls.addAssets([
        {fileName: 'remainder.mp4', bytes: remainingBytes - MB / 10},
      ]);
      controls.setDialogAnswer('trash', 'confirm');
      await callService('library.refreshItems', assetIds);
      await callService('trash.trashItems', assetIds);
      await navigate('Clean');
      await app.getByRole('alert').waitFor({state: 'detached'});
      await capture('spent');
    },
  },
  swipe: {
    async run(preview) {
      const {app, page, t, capture, navigate} = preview;
      await navigate('SwipeReview', {deckId: 'blurry'});
      await capture('start');
      await dragCard(preview, -145);
      await capture('dragLeft');
      await page.mouse.up();
      await app.waitForTimeout(500);
      await dragCard(preview, 145);
      await capture('dragRight');
      await page.mouse.up();
      await pressButton(app, t('clean.swipe.trash'));
      await preview.restartApp();
      await navigate('SwipeReview', {deckId: 'blurry'});
      await capture('resumed');
      await pressButton(app, t('clean.swipe.finish'));
      await capture('summary');
    },
  },
  swipeVideo: {
    async run({app, t, capture, navigate}) {
      await navigate('SwipeReview', {deckId: 'largeVideos'});
      await app.waitForFunction(
        () => document.querySelector('video')?.currentTime > 0,
      );
      await capture();
      await pressButton(app, t('clean.swipe.keep'));
      await pressButton(app, t('clean.swipe.finish'));
      await capture('nothingMarked');
    },
  },
  months: {
    async run({capture, navigate, callService}) {
      const months = await callService('swipe.listMonths');
      const entries = await callService('swipe.loadDeck', months[1].month);
      await callService(
        'cleanup.setKept',
        entries.map(entry => entry.assetId),
        true,
      );
      await navigate('Months');
      await capture();
    },
  },
  history: {run: captureHistory},
  historyIos: {options: {os: 'ios'}, run: captureHistory},
};
