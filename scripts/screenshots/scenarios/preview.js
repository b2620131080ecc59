export default {
  panel: {
    options: {hasPanel: true, isPro: true},
    async run({page, capture}) {
      await page.getByRole('complementary', {name: 'Widgets'}).waitFor();
      await capture();
    },
  },
  systemSettings: {
    options: {libraryAccess: 'denied'},
    async run({callService, capture}) {
      await callService('access.openSettings');
      await capture();
    },
  },
  tabs: {
    async run({navigate, capture}) {
      for (const tabName of ['Clean', 'Search', 'Vault', 'Settings']) {
        await navigate(tabName);
        await capture(tabName);
      }
    },
  },
};
