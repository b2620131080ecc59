import {createFlagRepository} from '../../database/flagRepository';
import {createTextRepository} from '../../database/textRepository';
import classifier from './classifier.generated.json';
import {classifySignals} from './classifySignals';
import {measureSignals} from './measureSignals';

export function createSensitiveService({database, events}) {
  const flags = createFlagRepository(database);
  const texts = createTextRepository(database);

  async function scoreItem({mediaId}) {
    const rows = await texts.getLayout(mediaId);
    if (!rows) {
      return;
    }
    const previousFlag = await flags.getFlag(mediaId);
    const flag = classifySignals(measureSignals(rows), classifier);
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
