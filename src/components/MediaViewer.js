import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import {useServices} from '../hooks/useServices';
import GalleryVideo from './GalleryVideo';
import ZoomableImage from './ZoomableImage';

const VIEWER_MAX_SIDE = 2400;

/** A gallery item at full size: a zoomable photo, or a video with controls. */
export default function MediaViewer({item, ...zoomProps}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {gallery} = useServices().platform;
  const isFocused = useIsFocused();

  if (item.type === 'video') {
    return <GalleryVideo item={item} hasControls isPaused={!isFocused} />;
  }
  return (
    <ZoomableImage
      uri={gallery.getImageUri(item, VIEWER_MAX_SIDE)}
      width={item.width}
      height={item.height}
      label={t('media.photoLabel', {date: formatDate(item.takenAt)})}
      {...zoomProps}
    />
  );
}
