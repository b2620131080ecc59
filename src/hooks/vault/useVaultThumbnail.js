import {useServiceQuery} from '../useServiceQuery';

/** The URI of an item's decrypted thumbnail, or `null` while it loads and when it has none. */
export function useVaultThumbnail(itemId) {
  return (
    useServiceQuery(['vaultThumbnail', itemId], ({vault}) =>
      vault.getThumbnailUri(itemId),
    ).data ?? null
  );
}
