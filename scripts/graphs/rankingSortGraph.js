import {GraphBuilder} from '../onnx/GraphBuilder';
import {addMatchCount} from './rankingCosines';

/** The rows that score at least `minCosine`, best first, and at most `limit` of them. */
export default function buildRankingSortGraph() {
  const builder = new GraphBuilder();
  const scores = builder.addInput('scores', 'FLOAT', ['rows']);
  const count = builder.addNode('Min', [
    addMatchCount(builder, scores),
    builder.addInput('limit', 'INT32', [1]),
  ]);
  const [topScores, topRows] = builder.addMultiOutputNode(
    'TopK',
    [scores, builder.addCast(count, 'INT64')],
    {},
    2,
  );
  builder.addOutput('topScores', 'FLOAT', ['count'], topScores);
  builder.addOutput(
    'topRows',
    'INT32',
    ['count'],
    builder.addCast(topRows, 'INT32'),
  );
  return builder.serializeModel();
}
