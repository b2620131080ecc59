export function createTranslationService() {
  return {
    translateQuery: async query => ({
      englishQuery: query,
      packLanguage: null,
      isPackMissing: false,
    }),
  };
}
