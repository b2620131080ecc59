import {keepPreviousData} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServiceQuery} from '../useServiceQuery';

export const INDEX_EVENTS = [
  'indexChanged',
  'libraryChanged',
  'packsChanged',
  'entitlementChanged',
];

/** Each request has its own query key, so a slow older search cannot replace a newer one. */
export function useSearchResults({query, mode, order}) {
  const {language} = useTranslation().i18n;
  const request = {query, mode, order, language};
  return useServiceQuery(
    ['search', request],
    async ({search}) => ({...(await search.searchPhotos(request)), query}),
    {refreshOn: INDEX_EVENTS, placeholderData: keepPreviousData},
  );
}

export function useSuggestions(prefix, limit) {
  const {language} = useTranslation().i18n;
  const request = {prefix, language, limit};
  return useServiceQuery(
    ['suggestions', request],
    ({search}) => search.suggestSubjects(request),
    {refreshOn: INDEX_EVENTS, placeholderData: keepPreviousData},
  );
}
