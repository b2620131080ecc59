const openSettings = navigate => navigate('Tabs', {screen: 'Settings'});

function createReminderScenario(notificationAccess) {
  return {
    options: {isPro: true, notificationAccess},
    async run({app, t, capture, navigate}) {
      await openSettings(navigate);
      await app.getByText(t('settings.weeklyReminder')).click();
      await app.getByText(t('settings.licenses')).scrollIntoViewIfNeeded();
      await capture('enabled');
      if (notificationAccess === 'granted') {
        await app.getByText(t('settings.reminderDay')).click();
        await capture('weekday');
      }
    },
  };
}

export default {
  pages: {
    async run({capture, navigate}) {
      await openSettings(navigate);
      await capture('free');
      for (const route of ['Language', 'Packs', 'Privacy', 'Licenses']) {
        await navigate(route);
        await capture(route.toLowerCase());
      }
    },
  },
  corruptPack: {
    options: {state: 'onboarded'},
    async run({app, packServer, t, capture, navigate}) {
      packServer.setFault('alteredByte');
      await navigate('Packs');
      await app.getByRole('button', {name: t('packs.ocr')}).click();
      await app.getByText(t('packs.corrupt')).waitFor();
      await capture('corrupt');
    },
  },
  blocked: {
    options: {libraryAccess: 'partial'},
    async run({capture, navigate}) {
      await openSettings(navigate);
      await capture('partial');
    },
  },
  reminders: createReminderScenario('granted'),
  blockedReminders: createReminderScenario('denied'),
};
