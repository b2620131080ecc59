import {maxBy, round, sumBy} from 'es-toolkit';
import {SIGNAL_CATALOG} from './signalCatalog';

export const MIN_CONFIDENCE = 0.5;

function sumContributions(names, weights, signals) {
  return sumBy(names, name => weights[name] * (signals[name] ?? 0));
}

export function computeLogit({bias, weights}, signals) {
  return bias + sumContributions(Object.keys(weights), weights, signals);
}

export function applySigmoid(logit) {
  return 1 / (1 + Math.exp(-logit));
}

/** Lists the reasons whose signals are present, by descending contribution to the score. */
function listReasons(type, weights, signals) {
  const reasons = Object.entries(SIGNAL_CATALOG[type].evidence)
    .filter(([, names]) => names.some(name => signals[name] > 0))
    .map(([reason, names]) => ({
      reason,
      contribution: sumContributions(names, weights, signals),
    }))
    .sort((first, second) => second.contribution - first.contribution)
    .map(({reason}) => reason);
  // A Wi-Fi password is a password value too; the more specific reason replaces the general one.
  return reasons.includes('wifiPassword')
    ? reasons.filter(reason => reason !== 'passwordValue')
    : reasons;
}

/** Returns the most probable flag `{type, confidence, reasons}` under `classifier`, or null. */
export function classifySignals(signals, classifier) {
  const flags = Object.entries(classifier.types)
    .map(([type, model]) => ({
      type,
      confidence: round(applySigmoid(computeLogit(model, signals)), 3),
      reasons: listReasons(type, model.weights, signals),
    }))
    .filter(
      flag => flag.confidence >= MIN_CONFIDENCE && flag.reasons.length > 0,
    );
  return maxBy(flags, flag => flag.confidence) ?? null;
}
