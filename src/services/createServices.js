import {noop} from 'es-toolkit';
import mitt from 'mitt';
import {openDatabase} from '../database/openDatabase';
import {ErrorCode} from '../utils/errors';
import {createAccessService} from './access/createAccessService';
import {createEntitlementService} from './billing/createEntitlementService';
import {createCleanupService} from './cleanup/createCleanupService';
import {createSwipeService} from './cleanup/createSwipeService';
import {createTrashService} from './cleanup/createTrashService';
import {createCompressionService} from './compression/createCompressionService';
import {createContentService} from './content/createContentService';
import {createGroupingService} from './grouping/createGroupingService';
import {createIndexingService} from './indexing/createIndexingService';
import {createLanguageService} from './language/createLanguageService';
import {createLibraryService} from './library/createLibraryService';
import {createTextService} from './ocr/createTextService';
import {createPackService} from './packs/createPackService';
import {createReminderService} from './reminders/createReminderService';
import {runBackgroundTask} from './runBackgroundTask';
import {createScanService} from './scan/createScanService';
import {createSearchService} from './search/createSearchService';
import {createSensitiveService} from './sensitive/createSensitiveService';
import {createSettingsService} from './settings/createSettingsService';
import {createShareService} from './share/createShareService';
import {createTranslationService} from './translation/createTranslationService';
import {createVaultService} from './vault/createVaultService';
import {createWidgetService} from './widgets/createWidgetService';

// In dependency order: each factory receives the services above it.
const SERVICE_FACTORIES = {
  settings: createSettingsService,
  language: createLanguageService,
  entitlement: createEntitlementService,
  access: createAccessService,
  packs: createPackService,
  library: createLibraryService,
  content: createContentService,
  text: createTextService,
  sensitive: createSensitiveService,
  grouping: createGroupingService,
  scan: createScanService,
  trash: createTrashService,
  cleanup: createCleanupService,
  swipe: createSwipeService,
  indexing: createIndexingService,
  translation: createTranslationService,
  search: createSearchService,
  share: createShareService,
  vault: createVaultService,
  compression: createCompressionService,
  reminders: createReminderService,
  widgets: createWidgetService,
};
const SERVICE_NAMES = Object.keys(SERVICE_FACTORIES);

/**
 * Builds the app's services over `platform`. A service may have three lifecycle
 * methods: `load` reads its stored state, `start` begins its automatic work,
 * and `stop` ends that work.
 */
export async function createServices(platform) {
  const events = mitt();
  let startup = null;
  let recovery = null;
  const database = await openDatabase(platform, () => {
    recovery ??= startup && recoverDatabase();
  });

  const services = {platform, database, events};
  for (const name of SERVICE_NAMES) {
    services[name] = SERVICE_FACTORIES[name]({...services});
  }

  /** Rejects with the first failure only after every service was called, so that one cannot disable the rest. */
  async function callLifecycleMethod(methodName, serviceNames = SERVICE_NAMES) {
    const errors = [];
    for (const name of serviceNames) {
      try {
        await services[name][methodName]?.();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  const stopServices = () =>
    callLifecycleMethod('stop', [...SERVICE_NAMES].reverse());

  async function recoverDatabase() {
    await Promise.allSettled([startup]);
    // A failure of one service must not leave the corrupt file in use or the other services stopped.
    await stopServices().catch(noop);
    await database.reset();
    await callLifecycleMethod('load');
    startup = callLifecycleMethod('start');
    await Promise.allSettled([startup]);
    recovery = null;
    events.emit('databaseReset');
  }

  function start() {
    startup ??= callLifecycleMethod('start');
    // The recovery waits for `startup`, so only the caller's promise may wait for the recovery.
    return startup.catch(error => recovery ?? Promise.reject(error));
  }

  // Corruption that the first reads find is handled like corruption at opening.
  await callLifecycleMethod('load').catch(async error => {
    if (error.code !== ErrorCode.DATABASE_CORRUPT) {
      throw error;
    }
    await database.reset();
    await callLifecycleMethod('load');
  });

  return {
    ...services,
    start,

    async runBackgroundTask(limit) {
      services.indexing.setBackgroundLimit(limit);
      await Promise.allSettled([start()]);
      await runBackgroundTask(services, limit);
    },

    async stop() {
      await Promise.allSettled([startup, recovery]);
      await stopServices();
      await database.close();
    },
  };
}
