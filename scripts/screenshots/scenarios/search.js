const openSearch = navigate => navigate('Tabs', {screen: 'Search'});

async function searchFor(app, query) {
  await app.getByRole('searchbox').fill(query);
  await app.waitForTimeout(1000);
}

function createStateScenario(options, name) {
  return {
    options,
    async run({capture, navigate}) {
      await openSearch(navigate);
      await capture(name);
    },
  };
}

export default {
  free: {
    async run({app, capture, navigate}) {
      await openSearch(navigate);
      await capture('idle');
      for (const [name, query] of Object.entries({
        locked: 'mountain',
        text: 'total',
        noMatch: 'zorblat',
        completions: 'b',
        packPrompt: 'море',
      })) {
        await searchFor(app, query);
        await capture(name);
      }
    },
  },
  pro: {
    options: {isPro: true},
    async run({app, t, capture, navigate}) {
      await openSearch(navigate);
      await searchFor(app, 'people');
      await capture('results');
      await app
        .getByRole('button', {name: t('common.select'), exact: true})
        .click();
      await app.getByRole('checkbox').nth(0).click();
      await app.getByRole('checkbox').nth(4).click();
      await capture('selection');
    },
  },
  translated: {
    async run({app, t, capture, navigate}) {
      await openSearch(navigate);
      await searchFor(app, 'горы');
      await app
        .getByRole('button', {name: t('packs.downloadSize', {size: ''}).trim()})
        .click();
      await app.getByTestId('media-tile').first().waitFor();
      await capture('translated');
    },
  },
  detail: {
    options: {isPro: true},
    async run({app, t, capture, navigate}) {
      const pressButton = name =>
        app.getByRole('button', {name, exact: true}).last().click();
      await openSearch(navigate);
      await searchFor(app, 'mountain');
      await app.getByTestId('media-tile').first().click();
      await capture('photo');
      await pressButton(t('detail.details'));
      await capture('info');
      await pressButton(t('common.done'));
      await pressButton(t('detail.findSimilar'));
      await capture('similar');
      await navigate('PhotoDetail', {assetId: 'absent'});
      await capture('gone');
    },
  },
  detailText: {
    async run({app, t, capture, navigate}) {
      await openSearch(navigate);
      await searchFor(app, 'total');
      await app.getByTestId('media-tile').first().click();
      await app.getByRole('button', {name: t('detail.details')}).click();
      await capture('text');
    },
  },
  indexing: {
    options: {isCharging: false},
    async run({app, controls, t, capture, navigate}) {
      await navigate('Tabs', {screen: 'Settings'});
      await app.getByText(t('settings.rebuild')).click();
      await capture('rebuild');
      await app
        .getByRole('button', {name: t('settings.rebuildConfirm'), exact: true})
        .click();
      await openSearch(navigate);
      await capture('waitingForCharger');
      controls.update({isCharging: true});
      await app.waitForTimeout(6000);
      await capture('progress');
    },
  },
  modelsMissing: createStateScenario({state: 'onboarded'}, 'prompt'),
  offline: createStateScenario({state: 'onboarded', isOnline: false}, 'prompt'),
  blocked: createStateScenario({libraryAccess: 'denied'}, 'denied'),
};
