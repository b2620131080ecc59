import {isEqual} from 'es-toolkit';
import {createSerialTask} from '../../utils/createSerialTask';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {CLEAN_URL, SEARCH_URL} from '../../utils/deepLinks';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {createRefreshRequester} from '../createRefreshRequester';
import {createMemoryPublisher} from './createMemoryPublisher';

const REFRESH_EVENTS = [
  'accessChanged',
  'cleanupChanged',
  'indexChanged',
  'languageChanged',
  'scanStatusChanged',
  'sensitiveChanged',
];

/** Publishes the translated snapshot that the widgets of both systems draw. */
export function createWidgetService(services) {
  const {platform, events, language, access, library, cleanup} = services;
  const memoryPublisher = createMemoryPublisher(services);
  const subscriptions = createSubscriptionList();
  const widgetTask = createSerialTask(publishSnapshot);
  const refreshRequester = createRefreshRequester(widgetTask);
  let publishedSnapshot = null;

  async function describeSpace() {
    const {t, language: code} = language.i18n;
    if (
      access.getStatus() !== 'granted' ||
      (await library.countItems()) === 0
    ) {
      return {value: '–', caption: t('widgets.notScanned')};
    }
    const {reclaimBytes} = await cleanup.getSummary();
    return {
      value: language.getFormatters(code).formatBytes(reclaimBytes),
      caption: t(
        reclaimBytes > 0 ? 'widgets.tapToReview' : 'widgets.nothingToClean',
      ),
    };
  }

  async function publishSnapshot() {
    const {t} = language.i18n;
    const days =
      access.getStatus() === 'granted'
        ? await memoryPublisher.prepareDays()
        : [];
    await memoryPublisher.removeUnusedImages(days);
    const snapshot = {
      isRtl: language.i18n.dir() === 'rtl',
      space: {
        title: t('widgets.spaceTitle'),
        ...(await describeSpace()),
        url: CLEAN_URL,
      },
      search: {label: t('search.placeholder'), url: SEARCH_URL},
      memories: {
        title: t('widgets.memoriesTitle'),
        emptyText: t('widgets.noMemory'),
        days,
      },
    };
    // iOS rations widget reloads, so an unchanged snapshot is not sent.
    if (!isEqual(snapshot, publishedSnapshot)) {
      await platform.widgets.publishSnapshot(snapshot);
      publishedSnapshot = snapshot;
    }
  }

  return {
    start() {
      subscriptions.add(
        subscribeToEvents(events, REFRESH_EVENTS, refreshRequester.request),
        // A trashed or vaulted photo leaves the home screen without waiting for the throttle.
        subscribeToEvents(
          events,
          ['libraryChanged'],
          ({removedMediaIds}) =>
            removedMediaIds.length > 0 && refreshRequester.requestNow(),
        ),
        subscribeToForeground(platform.lifecycle, refreshRequester.request),
      );
      refreshRequester.request();
    },

    async stop() {
      subscriptions.clear();
      await refreshRequester.cancel();
    },

    refreshWidgets: widgetTask.run,
  };
}
