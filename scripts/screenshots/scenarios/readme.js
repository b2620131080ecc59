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

      const months = await callService('swipe.listMonths');
      await navigate('SwipeReview', {deckId: months[2].month});
      await pressButton(t('clean.swipe.trash'));
      await app.waitForTimeout(500);
      const {width, height} = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.down();
      await page.mouse.move(width / 2 + 100, height / 2, {steps: 8});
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
