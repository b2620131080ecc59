import path from 'node:path';
import {meanBy} from 'es-toolkit';
import {readQueries, scoreResults} from '../search/scoreQueries';
import queriesByLanguage from '../translation/queries.json';

/** Compares each language's precision at 6 with that of the same queries in English. */
export default async function evaluateTranslation({
  datasetDirectory,
  analyzeGallery,
}) {
  const labelledQueries = readQueries(datasetDirectory, 'search');
  const labels = queriesByLanguage.en.map(text =>
    labelledQueries.find(({query}) => query === text),
  );

  async function measurePrecision(language) {
    const {report} = await analyzeGallery({
      galleryDirectory: path.join(datasetDirectory, 'search'),
      queries: queriesByLanguage[language].map(query => ({query, language})),
    });
    return meanBy(
      report.searches.map(({files}, index) =>
        scoreResults(files, labels[index]),
      ),
      score => score.precisionAtSix,
    );
  }

  const englishPrecision = await measurePrecision('en');
  const rows = [{metric: 'Precision at 6 in English', value: englishPrecision}];
  for (const language of Object.keys(queriesByLanguage).filter(
    code => code !== 'en',
  )) {
    rows.push({
      metric: `Share of the English precision: ${language}`,
      value: (await measurePrecision(language)) / englishPrecision,
      min: 0.95,
    });
  }
  return rows;
}
