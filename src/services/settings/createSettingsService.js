import {createSettingsRepository} from '../../database/settingsRepository';

const DEFAULT_SETTINGS = {
  // null follows the device language.
  language: null,
  reminderOn: false,
  // ISO weekday: 1 is Monday and 7 is Sunday.
  reminderWeekday: 7,
  chargeOnlyIndexing: true,
  lastReminderAt: null,
  isOnboarded: false,
};

export function createSettingsService({database, events}) {
  const repository = createSettingsRepository(database);
  let settings = DEFAULT_SETTINGS;

  return {
    async load() {
      if (database.wasReset) {
        await repository.saveSettings({...settings, isOnboarded: true});
      }
      settings = {...DEFAULT_SETTINGS, ...(await repository.readSettings())};
    },

    getSettings: () => settings,

    async updateSettings(changes) {
      await repository.saveSettings(changes);
      settings = {...settings, ...changes};
      events.emit('settingsChanged', settings);
    },
  };
}
