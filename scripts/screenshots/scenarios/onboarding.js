const pressButton = (app, name) => app.getByRole('button', {name}).click();

async function openAccessPrompt({app, t}) {
  await pressButton(app, t('onboarding.start'));
  await pressButton(app, t('access.allow'));
}

function createRefusalScenario(answer, status) {
  return {
    options: {state: 'fresh'},
    async run({app, controls, t, capture}) {
      controls.setDialogAnswer('libraryPermission', answer);
      await openAccessPrompt({app, t});
      await app.getByText(t(`access.${status}.title`)).waitFor();
      await capture(status);
    },
  };
}

export default {
  firstLaunch: {
    options: {state: 'fresh'},
    async run({app, controls, packServer, t, capture}) {
      await capture('welcome');
      await pressButton(app, t('onboarding.start'));
      await capture('access');
      controls.setDialogAnswer('libraryPermission', 'confirm');
      await pressButton(app, t('access.allow'));
      await app.getByText(t('packs.title')).waitFor();
      await capture('models');
      packServer.setFault('stall', {pattern: /search\/.*\.onnx/});
      await app.getByRole('button').first().click();
      await app.getByRole('progressbar').waitFor();
      await capture('downloading');
    },
  },
  denied: createRefusalScenario('cancel', 'denied'),
  partial: createRefusalScenario('partial', 'partial'),
  offline: {
    options: {state: 'fresh', isOnline: false},
    async run({app, controls, t, capture}) {
      controls.setDialogAnswer('libraryPermission', 'confirm');
      await openAccessPrompt({app, t});
      await app.getByText(t('errors.NETWORK_UNAVAILABLE')).waitFor();
      await capture('offline');
    },
  },
};
