import {delay, maxBy} from 'es-toolkit';
import {createFlagRepository} from '../../database/flagRepository';
import {createTextRepository} from '../../database/textRepository';
import classifier from './classifier.generated.json';
import {classifySignals} from './classifySignals';
import {measureSignals} from './measureSignals';
import {splitRows} from './splitRows';

async function findStrongestFlag(rows) {
  const flags = [];
  for (const windowRows of splitRows(rows)) {
    if (flags.length > 0) {
      // Ends the task, so that a long screenshot does not block the interface.
      await delay(0);
    }
    flags.push(classifySignals(measureSignals(windowRows), classifier));
  }
  return maxBy(flags.filter(Boolean), flag => flag.confidence) ?? null;
}

export function createSensitiveService({database, events}) {
  const flags = createFlagRepository(database);
  const texts = createTextRepository(database);

  async function scoreItem({mediaId}) {
    const rows = await texts.getLayout(mediaId);
    if (!rows) {
      return;
    }
    const previousFlag = await flags.getFlag(mediaId);
    const flag = await findStrongestFlag(rows);
    await flags.saveResult(mediaId, flag);
    if (flag || previousFlag) {
      events.emit('sensitiveChanged');
    }
  }

  async function dismissFlags(assetIds) {
    await flags.addDismissals(assetIds);
    events.emit('sensitiveChanged');
  }

  async function clearIndex() {
    await flags.deleteResults();
    events.emit('sensitiveChanged');
  }

  return {
    modelVersion: classifier.version,
    scoreItem,
    listFlags: flags.listFlags,
    countFlags: flags.countFlags,
    getFlag: flags.getFlag,
    dismissFlags,
    clearIndex,
  };
}
