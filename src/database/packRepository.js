export function createPackRepository(database) {
  return {
    async listPacks() {
      return (await database.execute('SELECT * FROM modelPacks')).rows;
    },

    savePack({id, version, bytes, sha256, state}) {
      return database.execute(
        'INSERT OR REPLACE INTO modelPacks (id, version, bytes, sha256, state) VALUES (?, ?, ?, ?, ?)',
        [id, version, bytes, sha256, state],
      );
    },

    deletePack(id) {
      return database.execute('DELETE FROM modelPacks WHERE id = ?', [id]);
    },
  };
}
