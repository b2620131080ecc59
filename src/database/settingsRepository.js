export function createSettingsRepository(database) {
  return {
    async readSettings() {
      const {rows} = await database.execute('SELECT name, value FROM settings');
      return Object.fromEntries(
        rows.map(row => [row.name, JSON.parse(row.value)]),
      );
    },

    saveSettings(values) {
      return database.executeBatch(
        Object.entries(values).map(([name, value]) => ({
          sql: 'INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)',
          params: [name, JSON.stringify(value)],
        })),
      );
    },
  };
}
