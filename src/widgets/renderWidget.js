import {lightFormat} from 'date-fns/lightFormat';
import {Image} from 'react-native';
import MemoriesWidget from './MemoriesWidget';
import SearchWidget from './SearchWidget';
import SpaceWidget from './SpaceWidget';

/** The names of the AppWidgetProvider classes. */
export const WIDGET_NAMES = ['SpaceWidget', 'SearchWidget', 'MemoriesWidget'];

/** Returns today's entry with its image, or null when either is absent. */
async function loadMemory(days, imageDirectory) {
  const localDate = lightFormat(Date.now(), 'yyyy-MM-dd');
  const day = days.find(({date}) => date === localDate);
  if (!day) {
    return null;
  }
  const imageUri = `file://${imageDirectory}/${day.imageName}`;
  // The app deletes the image as soon as its photo is trashed or moved to the vault.
  const imageSize = await Image.getSize(imageUri).catch(() => null);
  return imageSize && {...day, imageUri, imageSize};
}

/** Returns the element for one Android widget; `widgetInfo` has its name and its size in dp. */
export async function renderWidget({snapshot, widgetInfo, imageDirectory}) {
  const {isRtl, space, search, memories} = snapshot;
  switch (widgetInfo.widgetName) {
    case 'SpaceWidget':
      return <SpaceWidget space={space} isRtl={isRtl} />;
    case 'SearchWidget':
      return <SearchWidget search={search} isRtl={isRtl} />;
    default:
      return (
        <MemoriesWidget
          memories={memories}
          memory={await loadMemory(memories.days, imageDirectory)}
          size={widgetInfo}
          isRtl={isRtl}
        />
      );
  }
}
