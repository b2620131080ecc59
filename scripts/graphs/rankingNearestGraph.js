import {GraphBuilder} from '../onnx/GraphBuilder';
import {addCosines, addMatchCount} from './rankingCosines';

/** For each query, its `limit` nearest rows and the number of rows that reach `minCosine`. */
export default function buildRankingNearestGraph() {
  const builder = new GraphBuilder();
  const cosines = addCosines(builder);
  const limit = builder.addCast(
    builder.addInput('limit', 'INT32', [1]),
    'INT64',
  );
  const [topCosines, topRows] = builder.addMultiOutputNode(
    'TopK',
    [cosines, limit],
    {},
    2,
  );
  const dims = ['queries', 'limit'];
  builder.addOutput('topCosines', 'FLOAT', dims, topCosines);
  builder.addOutput(
    'topRows',
    'INT32',
    dims,
    builder.addCast(topRows, 'INT32'),
  );
  builder.addOutput(
    'matchCounts',
    'INT32',
    ['queries', 1],
    addMatchCount(builder, cosines),
  );
  return builder.serializeModel();
}
