import {DESCRIPTOR_NAME, parseDescriptor} from './packSchemas';

/** Lays out installed packs as `packs/<id>/<version>`, beside one staging directory each. */
export function createPackStorage(files) {
  const getRootDirectory = id => `${files.dataDirectory}/packs/${id}`;
  const getDirectory = ({id, version}) => `${getRootDirectory(id)}/${version}`;
  const getStagingDirectory = ({id, version}) =>
    `${getRootDirectory(id)}/.staging-${version}`;

  return {
    getDirectory,
    getStagingDirectory,
    removePack: id => files.remove(getRootDirectory(id)),

    /** Returns the descriptor, or null when a file of the pack is absent or has the wrong size. */
    async readDescriptor(pack) {
      const directory = getDirectory(pack);
      try {
        const descriptor = parseDescriptor(
          await files.readText(`${directory}/${DESCRIPTOR_NAME}`),
        );
        const sizes = await Promise.all(
          descriptor.files.map(file =>
            files.getSize(`${directory}/${file.name}`),
          ),
        );
        return descriptor.files.every(
          (file, index) => file.bytes === sizes[index],
        )
          ? descriptor
          : null;
      } catch {
        return null;
      }
    },

    async installStagedPack(pack) {
      await files.remove(getDirectory(pack));
      await files.move(getStagingDirectory(pack), getDirectory(pack));
    },

    async removeOtherVersions({id, version}) {
      const names = await files.listDirectory(getRootDirectory(id));
      for (const name of names.filter(candidate => candidate !== version)) {
        await files.remove(`${getRootDirectory(id)}/${name}`);
      }
    },
  };
}
