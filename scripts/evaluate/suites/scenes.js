import {scoreQueries} from '../search/scoreQueries';

export default async function evaluateScenes(context) {
  const {getMean} = await scoreQueries(context, 'scenes');
  return [
    {metric: 'Precision at 6', value: getMean('precisionAtSix'), min: 0.85},
    {metric: 'Precision', value: getMean('precision')},
    {metric: 'Recall', value: getMean('recall')},
  ];
}
