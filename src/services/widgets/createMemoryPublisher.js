import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {createMemoryRepository} from '../../database/memoryRepository';
import {createPhotoUrl} from '../../utils/deepLinks';
import {getAnniversaryRanges} from './getAnniversaryRanges';

// Widgets switch to the next day's entry at midnight without running the app.
const DAY_COUNT = 7;
const CANDIDATE_COUNT = 3;
const IMAGE_MAX_SIDE = 720;

/** Chooses the "On this day" photos and manages their thumbnails in the widget directory. */
export function createMemoryPublisher({
  platform,
  database,
  language,
  indexing,
}) {
  const {clock, files, gallery, widgets} = platform;
  const repository = createMemoryRepository(database);

  async function selectPhoto(date) {
    const candidates = await repository.listCandidates(
      getAnniversaryRanges(date),
      CANDIDATE_COUNT,
    );
    const unscoredIds = candidates
      .filter(item => !item.isScored)
      .map(item => item.mediaId);
    if (unscoredIds.length > 0) {
      await indexing.prioritizeItems(unscoredIds);
    }
    return candidates.find(item => item.isScored);
  }

  /** Resolves to null when the photo cannot be read, so that the other days still appear. */
  async function exportImage(item) {
    const imageName = `${item.mediaId}-${item.modifiedAt}.jpg`;
    const path = `${widgets.directory}/${imageName}`;
    try {
      if (!(await files.exists(path))) {
        await gallery.exportThumbnail(item.assetId, {
          maxSide: IMAGE_MAX_SIDE,
          path,
        });
      }
      return imageName;
    } catch {
      return null;
    }
  }

  return {
    async prepareDays() {
      await files.createDirectory(widgets.directory);
      const days = [];
      for (let offset = 0; offset < DAY_COUNT; offset++) {
        const date = addDays(clock.now(), offset);
        const item = await selectPhoto(date);
        const imageName = item && (await exportImage(item));
        if (imageName) {
          const count =
            date.getFullYear() - new Date(item.takenAt).getFullYear();
          days.push({
            date: lightFormat(date, 'yyyy-MM-dd'),
            imageName,
            caption: language.i18n.t('widgets.yearsAgo', {count}),
            url: createPhotoUrl(item.assetId),
          });
        }
      }
      return days;
    },

    async removeUnusedImages(days) {
      const names = (await files.exists(widgets.directory))
        ? await files.listDirectory(widgets.directory)
        : [];
      for (const name of names) {
        if (
          name.endsWith('.jpg') &&
          !days.some(day => day.imageName === name)
        ) {
          await files.remove(`${widgets.directory}/${name}`);
        }
      }
    },
  };
}
