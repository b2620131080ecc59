import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useServiceQuery} from '../hooks/useServiceQuery';
import {useServices} from '../hooks/useServices';
import {colors} from '../styles/theme';
import Badge from './Badge';
import Thumbnail from './Thumbnail';

/** Plays a gallery video, showing its first frame until the player is ready. Other props go to the player. */
export default function GalleryVideo({item, style, ...playerProps}) {
  const {t} = useTranslation();
  const {VideoPlayer} = useServices().platform.views;
  const [failedUri, setFailedUri] = useState(null);
  const {data: uri, isError} = useServiceQuery(
    ['playbackUri', item.assetId],
    ({platform}) => platform.gallery.getPlaybackUri(item.assetId),
  );
  const hasFailed = isError || failedUri === uri;

  if (!uri || hasFailed) {
    return (
      <Thumbnail
        item={item}
        maxSide={1200}
        resizeMode="contain"
        style={[styles.video, style]}>
        {hasFailed && (
          <Badge
            label={t(item.isCloudOnly ? 'media.inCloud' : 'media.cannotPlay')}
          />
        )}
      </Thumbnail>
    );
  }
  return (
    <VideoPlayer
      uri={uri}
      onError={() => setFailedUri(uri)}
      style={[styles.video, style]}
      {...playerProps}
    />
  );
}

const styles = StyleSheet.create({
  video: {flex: 1, backgroundColor: colors.viewerBackground},
});
