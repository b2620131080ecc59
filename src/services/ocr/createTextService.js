import {createTextRepository} from '../../database/textRepository';
import {createExclusiveRunner} from '../../utils/createExclusiveRunner';
import {getRowText} from './arrangeRows';
import {loadOcrModels} from './loadOcrModels';
import {recognizeText} from './recognizeText';
import {tokenizeQuery, tokenizeText} from './tokenizeText';

/** Returns the BCP 47 tag of the script, since the recognizer does not identify languages. */
function detectScript(lines) {
  return lines.some(line => /[\u4e00-\u9fff]{2}/.test(line.text))
    ? 'und-Hani'
    : 'und-Latn';
}

/** Converts OCR rows to the lines that the text repository stores. */
export function createLines(rows) {
  return rows.map(segments => {
    const text = getRowText(segments);
    return {text, segments, tokens: tokenizeText(text)};
  });
}

export function createTextService({platform, database, events, packs}) {
  const repository = createTextRepository(database);
  const runExclusive = createExclusiveRunner();
  let loaded = null;

  async function unloadModels() {
    const models = loaded?.models;
    loaded = null;
    await models?.release();
  }

  async function getModels() {
    const pack = packs.getInstalledPack('ocr');
    if (!pack) {
      throw new Error(
        'Text recognition requires the "ocr" pack, which is not installed',
      );
    }
    if (loaded?.version !== pack.version) {
      await unloadModels();
      loaded = {
        version: pack.version,
        models: await loadOcrModels(platform, pack),
      };
    }
    return loaded.models;
  }

  // The sessions keep their working memory, and a search does not need them.
  function handleIndexingStatus({phase}) {
    if (phase !== 'indexing') {
      runExclusive(unloadModels);
    }
  }

  /** Returns the rows of text in a photo without storing them. */
  function recognizeItem(item) {
    return runExclusive(async () =>
      recognizeText(await getModels(), platform.gallery, item),
    );
  }

  async function indexItem(item) {
    if (item.type !== 'photo') {
      return;
    }
    const lines = createLines(await recognizeItem(item));
    await repository.replaceText(item.mediaId, {
      lines,
      lang: detectScript(lines),
    });
  }

  /** Returns `{mediaId, matchedLine}` for each photo that contains every term of `query`. */
  async function searchText(query) {
    const terms = tokenizeQuery(query);
    return terms.length > 0 ? repository.searchTerms(terms) : [];
  }

  return {
    recognizeItem,
    indexItem,
    searchText,
    getText: repository.getText,
    clearIndex: repository.deleteAll,

    start: () => events.on('indexingStatusChanged', handleIndexingStatus),

    stop() {
      events.off('indexingStatusChanged', handleIndexingStatus);
      return runExclusive(unloadModels);
    },
  };
}
