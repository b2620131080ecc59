import {mapValues, round, sumBy} from 'es-toolkit';
import {
  applySigmoid,
  computeLogit,
} from '../../../src/services/sensitive/classifySignals';
import {SIGNAL_CATALOG} from '../../../src/services/sensitive/signalCatalog';

const SWEEP_COUNT = 300;
// Spreads weight over redundant signals, so that a real document scores high when OCR loses some of them.
const L2_PENALTY = 1;

/**
 * Fits L2-regularised logistic regression by coordinate descent. Each feature is `{values, sign}`, and its
 * weight is kept at that sign. Returns `{bias, weights}`.
 */
export function fitLogisticRegression(features, targets, penalty) {
  const columns = [
    {values: targets.map(() => 1), sign: 0, penalty: 0},
    ...features.map(feature => ({...feature, penalty})),
  ];
  const weights = columns.map(() => 0);
  const logits = targets.map(() => 0);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    columns.forEach((column, columnIndex) => {
      let gradient = column.penalty * weights[columnIndex];
      let curvature = column.penalty + 1;
      column.values.forEach((value, index) => {
        const probability = applySigmoid(logits[index]);
        gradient += (probability - targets[index]) * value;
        curvature += probability * (1 - probability) * value * value;
      });
      const proposed =
        weights[columnIndex] - Math.max(-1, Math.min(1, gradient / curvature));
      const step =
        (proposed * column.sign < 0 ? 0 : proposed) - weights[columnIndex];
      weights[columnIndex] += step;
      column.values.forEach((value, index) => {
        logits[index] += step * value;
      });
    });
  }
  return {bias: weights[0], weights: weights.slice(1)};
}

function fitType(type, samples) {
  const {evidence, support, against} = SIGNAL_CATALOG[type];
  const evidenceNames = Object.values(evidence).flat();
  const names = [...evidenceNames, ...support, ...against];
  // A document in which OCR found no evidence cannot be flagged, and would only teach the other weights noise.
  const isLearnable = sample =>
    sample.type !== type ||
    evidenceNames.some(name => sample.signals[name] > 0);
  const getSplit = split =>
    samples.filter(sample => sample.split === split && isLearnable(sample));
  const getTargets = selection =>
    selection.map(sample => Number(sample.type === type));

  const training = getSplit('training');
  const features = names.map(name => ({
    values: training.map(sample => sample.signals[name] ?? 0),
    sign: against.includes(name) ? -1 : 1,
  }));
  const fit = fitLogisticRegression(features, getTargets(training), L2_PENALTY);
  const model = {
    bias: fit.bias,
    weights: Object.fromEntries(
      names.map((name, index) => [name, fit.weights[index]]),
    ),
  };

  // Platt scaling on unseen samples, folded into the weights.
  const calibration = getSplit('calibration');
  const logits = calibration.map(sample => computeLogit(model, sample.signals));
  const platt = fitLogisticRegression(
    [{values: logits, sign: 1}],
    getTargets(calibration),
    1,
  );
  const [slope] = platt.weights;
  return {
    bias: round(slope * model.bias + platt.bias, 2),
    weights: mapValues(model.weights, weight => round(slope * weight, 2)),
  };
}

/** Fits one calibrated classifier per type to `samples` of `{type, split, signals}`. */
export function fitClassifier(samples) {
  return mapValues(SIGNAL_CATALOG, (_, type) => fitType(type, samples));
}

/** Returns the mean gap between confidence and accuracy of `results` of `{flag, type}`, in bins of 0.1. */
export function computeCalibrationError(results) {
  const flagged = results.filter(result => result.flag);
  const gaps = new Map();
  for (const {flag, type} of flagged) {
    const bin = Math.min(9, Math.floor(flag.confidence * 10));
    gaps.set(
      bin,
      (gaps.get(bin) ?? 0) + flag.confidence - Number(flag.type === type),
    );
  }
  return sumBy([...gaps.values()], Math.abs) / flagged.length;
}
