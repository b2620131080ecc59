/**
 * The indexing stages, in order. `getModelVersion` is null while a stage's pack
 * is missing; a changed version returns the stage's items to pending.
 */
export function createIndexStages({packs, content, text, sensitive}) {
  const getPackVersion = id => packs.getInstalledPack(id)?.version ?? null;

  return [
    {
      name: 'content',
      countName: 'contentCount',
      getModelVersion: () => getPackVersion('search'),
      indexItem: item => content.indexItem(item),
      clearIndex: () => content.clearIndex(),
    },
    {
      name: 'text',
      countName: 'textCount',
      getModelVersion: () =>
        getPackVersion('ocr') &&
        `${getPackVersion('ocr')}+${sensitive.modelVersion}`,
      async indexItem(item) {
        await text.indexItem(item);
        await sensitive.scoreItem(item);
      },
      async clearIndex() {
        await text.clearIndex();
        await sensitive.clearIndex();
      },
    },
  ];
}
