/** Shares a copy of an item, because other apps cannot open gallery identifiers. Only the latest copy is kept. */
export function createShareService({platform}) {
  const {files, gallery, share} = platform;
  const shareDirectory = `${files.cacheDirectory}/share`;

  return {
    start: () => files.remove(shareDirectory),

    async shareItem(item) {
      await files.remove(shareDirectory);
      await files.createDirectory(shareDirectory);
      const resources = await gallery.exportOriginal(
        item.assetId,
        shareDirectory,
      );
      const {path, mimeType} =
        resources.find(resource => resource.role === 'edited') ?? resources[0];
      await share.shareFile({path, mimeType});
    },
  };
}
