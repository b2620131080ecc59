import {GraphBuilder} from '../onnx/GraphBuilder';
import {addCosines} from './rankingCosines';

/** Each row's lowest cosine over the queries, so that a match needs all of them. */
export default function buildRankingScoreGraph() {
  const builder = new GraphBuilder();
  const scores = builder.addNode('ReduceMin', [addCosines(builder)], {
    axes: [0],
    keepdims: 0,
  });
  builder.addOutput('scores', 'FLOAT', ['rows'], scores);
  return builder.serializeModel();
}
