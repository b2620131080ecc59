import sharp from 'sharp';
import {getSamplePhotoPaths} from '../../../dev/sampleGallery/sampleSources';

const DEER_PHOTO_NAME = 'teddy-kelley-109202';

/** Adds a portrait photo, which fills a swipe card. */
async function addPortraitPhoto({controls, callService}, takenAt) {
  const sourcePath = (await getSamplePhotoPaths())[DEER_PHOTO_NAME];
  const data = await sharp(sourcePath).resize(1200, 1800).jpeg().toBuffer();
  await callService(
    'library.refreshItems',
    controls.addAssets([{data, takenAt}]),
  );
}

export default {
  tour: {
    options: {isPro: true},
    async run({app, page, controls, t, capture, navigate, callService}) {
      const pressButton = name =>
        app.getByRole('button', {name, exact: true}).last().click();
      await callService('entitlement.refreshEntitlement');
      await capture('clean');

      await navigate('GroupReview', {category: 'bursts'});
      await capture('groups');

      const [, {month, startsAt}] = await callService('swipe.listMonths');
      await addPortraitPhoto({controls, callService}, startsAt);
      await navigate('SwipeReview', {deckId: month});
      await app.getByTestId('swipe-card').hover();

      const {width, height} = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.down();
      await page.mouse.move(width / 2 + 120, height / 2, {steps: 8});
      await capture('swipe');
      await page.mouse.up();

      await navigate('Search');
      await app.getByRole('searchbox').fill('nature');
      await app
        .getByRole('button', {name: t('common.select'), exact: true})
        .waitFor();
      await capture('search');

      controls.setDialogAnswer('biometric', 'confirm');
      await navigate('Vault');
      await pressButton(t('common.continue'));
      await app.getByText(t('vault.setup.codeSaved')).click();
      await pressButton(t('vault.setup.create'));
      await app.getByText(t('vault.sweep.title')).click();
      await pressButton(t('common.selectAll'));
      await capture('sweep');
    },
  },
};
