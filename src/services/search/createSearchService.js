import {uniqBy} from 'es-toolkit';
import {createSearchRepository} from '../../database/searchRepository';
import {extractFilters} from './extractFilters';
import {mergeHits} from './mergeHits';

export const FREE_RESULT_LIMIT = 6;
export const MAX_QUERY_LENGTH = 200;
export const SEARCH_MODES = ['both', 'content', 'text'];

const MAX_GALLERY_CONCEPT_COUNT = 300;
const NO_CONTENT_RESULT = {
  hits: [],
  unknownWords: [],
  translatedQuery: null,
  missingPackLanguage: null,
};
const getMediaIds = hits => hits.map(hit => hit.mediaId);

/** Combines translation, filters, content search and text search into the results that the user sees. */
export function createSearchService({
  platform,
  database,
  entitlement,
  packs,
  translation,
  content,
  text,
}) {
  const repository = createSearchRepository(database);

  async function filterHits(hits, filters) {
    const indices = await repository.listMatchingIndices(
      getMediaIds(hits),
      filters,
    );
    return indices.map(index => hits[index]);
  }

  async function sortHitsByDate(hits) {
    const indices = await repository.listIndicesByDate(getMediaIds(hits));
    return indices.map(index => hits[index]);
  }

  /** A word outside the vocabulary is looked up in the photos' text: it ranks concept hits, or stands alone. */
  async function findSubjectHits({concepts, unknownWords}) {
    const wordHits =
      unknownWords.length > 0
        ? await text.searchText(unknownWords.join(' '))
        : [];
    if (concepts.length === 0) {
      return wordHits;
    }
    const conceptHits = await content.searchConcepts(concepts);
    return mergeHits(conceptHits, wordHits).slice(0, conceptHits.length);
  }

  async function searchContent(query, language) {
    const {englishQuery, missingLanguage} = await translation.translateQuery(
      query,
      language,
    );
    const {filters, hasFilters, remainingQuery} = extractFilters(
      englishQuery,
      platform.clock.now(),
    );
    const subject = await content.parseQuery(remainingQuery);
    if (missingLanguage && subject.unknownWords.length > 0) {
      return {...NO_CONTENT_RESULT, missingPackLanguage: missingLanguage};
    }

    let hits = await findSubjectHits(subject);
    if (hasFilters) {
      const hasSubject =
        subject.concepts.length + subject.unknownWords.length > 0;
      hits = hasSubject
        ? await filterHits(hits, filters)
        : (await repository.listMatchingMediaIds(filters)).map(mediaId => ({
            mediaId,
          }));
    }
    const isTranslated = englishQuery.toLowerCase() !== query.toLowerCase();
    return {
      hits,
      unknownWords: subject.unknownWords,
      translatedQuery: isTranslated ? englishQuery : null,
      missingPackLanguage: null,
    };
  }

  /**
   * `mode` is one of SEARCH_MODES and `order` is 'relevance' or 'date'. A free
   * user receives FREE_RESULT_LIMIT hits, and `totalCount` still counts them all.
   */
  async function searchPhotos({
    query,
    mode = 'both',
    language = 'en',
    order = 'relevance',
  }) {
    const trimmedQuery = query.trim().slice(0, MAX_QUERY_LENGTH);
    const hasContentSearch =
      mode !== 'text' && packs.getInstalledPack('search') !== null;
    const contentResult = hasContentSearch
      ? await searchContent(trimmedQuery, language)
      : NO_CONTENT_RESULT;
    const hasTextSearch =
      mode !== 'content' || contentResult.missingPackLanguage !== null;
    const textHits = hasTextSearch ? await text.searchText(trimmedQuery) : [];

    const rankedHits =
      contentResult.unknownWords.length > 0
        ? mergeHits(textHits, contentResult.hits)
        : mergeHits(contentResult.hits, textHits);
    // The limit comes first, so that changing the order does not reveal further results.
    const allowedHits = entitlement.isPro()
      ? rankedHits
      : rankedHits.slice(0, FREE_RESULT_LIMIT);
    return {
      ...contentResult,
      hits: order === 'date' ? await sortHitsByDate(allowedHits) : allowedHits,
      totalCount: rankedHits.length,
    };
  }

  async function listSuggestions(prefix, language, limit) {
    if (!translation.hasPack(language)) {
      const concepts = await content.suggestConcepts(prefix, limit);
      return concepts.map(concept => ({...concept, label: concept.name}));
    }
    const concepts = await content.suggestConcepts(
      '',
      MAX_GALLERY_CONCEPT_COUNT,
    );
    const labelledConcepts = await translation.labelConcepts(
      concepts,
      language,
      prefix,
    );
    return uniqBy(labelledConcepts, concept => concept.label).slice(0, limit);
  }

  return {
    searchPhotos,

    /** The MediaItems of `hits`, each with its matched line as `caption`. */
    async getHitItems(hits) {
      const matchedLines = new Map(
        hits.map(hit => [hit.mediaId, hit.matchedLine]),
      );
      const items = await repository.getItems(getMediaIds(hits));
      return items.map(item => ({
        ...item,
        caption: matchedLines.get(item.mediaId) ?? null,
      }));
    },

    /** Things in this gallery whose name in `language` starts with `prefix`, as `{label, count, item}`. */
    async suggestSubjects({prefix, language, limit}) {
      if (!packs.getInstalledPack('search')) {
        return [];
      }
      const suggestions = await listSuggestions(prefix, language, limit);
      const items = await repository.getItems(getMediaIds(suggestions));
      return suggestions.map(({label, count, mediaId}) => ({
        label,
        count,
        item: items.find(item => item.mediaId === mediaId),
      }));
    },

    async findSimilarPhotos(item) {
      entitlement.requirePro();
      return content.findSimilar(item.mediaId);
    },
  };
}
