import {GraphBuilder} from '../onnx/GraphBuilder';
import {addCosines, addScoreOutput} from './rankingCosines';

/** Scores a block against queries that are 0 outside `axes`, without reading the rest of each row. */
export default function buildRankingSparseScoreGraph() {
  const builder = new GraphBuilder();
  const axes = builder.addInput('axes', 'INT32', ['axes']);
  const selectAxes = codes =>
    builder.addNode('Gather', [codes, axes], {axis: 1});
  addScoreOutput(builder, addCosines(builder, selectAxes));
  return builder.serializeModel();
}
