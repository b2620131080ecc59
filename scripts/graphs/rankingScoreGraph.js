import {GraphBuilder} from '../onnx/GraphBuilder';
import {addCosines, addScoreOutput} from './rankingCosines';

/** Scores a block of codes against any queries. */
export default function buildRankingScoreGraph() {
  const builder = new GraphBuilder();
  addScoreOutput(builder, addCosines(builder));
  return builder.serializeModel();
}
