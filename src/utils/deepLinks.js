export const CLEAN_URL = 'rollsift://clean';
export const SEARCH_URL = 'rollsift://search';
const PHOTO_URL_PREFIX = 'rollsift://photo/';

export const createPhotoUrl = assetId =>
  PHOTO_URL_PREFIX + encodeURIComponent(assetId);

/** Returns the route that a link opens, or null for any other URL. A link only navigates. */
export function parseDeepLink(url) {
  if (url === CLEAN_URL) {
    return {name: 'Tabs', params: {screen: 'Clean'}};
  }
  if (url === SEARCH_URL) {
    return {
      name: 'Tabs',
      params: {screen: 'Search', params: {shouldFocus: true}},
    };
  }
  if (url?.startsWith(PHOTO_URL_PREFIX)) {
    try {
      return {
        name: 'PhotoDetail',
        params: {
          assetId: decodeURIComponent(url.slice(PHOTO_URL_PREFIX.length)),
        },
      };
    } catch {
      return null;
    }
  }
  return null;
}
