import coreConcepts from '../../packs/search/coreConcepts.json';
import {readQueries, scoreQueries} from '../search/scoreQueries';

const COMMON_WORDS = coreConcepts.slice(0, 300);

async function measureCoverage({content}, datasetDirectory) {
  const parseAll = texts => Promise.all(texts.map(content.parseQuery));
  const subjects = await parseAll(COMMON_WORDS);
  const coveredWords = COMMON_WORDS.filter(
    (word, index) => subjects[index].concepts[0] === word,
  );
  const queries = ['search', 'scenes'].flatMap(setName =>
    readQueries(datasetDirectory, setName).map(({query}) => query),
  );
  const measuredWords = (await parseAll(queries))
    .filter(({concepts}) => concepts.length === 1)
    .map(({concepts}) => concepts[0]);
  return [
    {metric: 'Of the 300 common words: covered', value: coveredWords.length},
    {
      metric: 'Of those: a query of search or scenes',
      value: coveredWords.filter(word => measuredWords.includes(word)).length,
    },
  ];
}

export default async function evaluateSearch(context) {
  const {scores, getMean, services} = await scoreQueries(context, 'search');
  return [
    {metric: 'Precision at 6', value: getMean('precisionAtSix'), min: 0.92},
    {metric: 'Precision', value: getMean('precision'), min: 0.8},
    {metric: 'Recall', value: getMean('recall'), min: 0.8},
    {
      metric: 'Precision at 6 of "dog"',
      value: scores.find(({query}) => query === 'dog').precisionAtSix,
      min: 1,
    },
    ...(await measureCoverage(services, context.datasetDirectory)),
  ];
}
