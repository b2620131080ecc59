import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {fitContainer, ResumableZoom} from 'react-native-zoom-toolkit';
import {colors, spacing} from '../styles/theme';
import AppText from './AppText';

const MAX_SCALE = 6;
// The picture is decoded at this multiple of its fitted size, so that zooming shows detail.
const DECODE_SCALE = 2;

/** A whole, uncropped picture with pinch and double-tap zoom. The zoom persists when `uri` changes. */
export default function ZoomableImage({
  uri,
  width,
  height,
  label,
  ...zoomProps
}) {
  const {t} = useTranslation();
  const [containerSize, setContainerSize] = useState(null);
  const [failedUri, setFailedUri] = useState(null);

  if (failedUri === uri) {
    return (
      <View style={styles.failure}>
        <ImageOff color={colors.textSecondary} size={40} />
        <AppText color="textSecondary" isCentered>
          {t('errors.DECODE_FAILED')}
        </AppText>
      </View>
    );
  }

  const size =
    containerSize &&
    (width > 0 && height > 0
      ? fitContainer(width / height, containerSize)
      : containerSize);
  return (
    <View
      style={styles.container}
      onLayout={({nativeEvent: {layout}}) =>
        setContainerSize({width: layout.width, height: layout.height})
      }>
      <ResumableZoom maxScale={MAX_SCALE} extendGestures {...zoomProps}>
        <View
          accessible
          role="img"
          aria-label={label}
          style={[styles.frame, size]}>
          {size && (
            <Image
              source={{uri}}
              resizeMode="contain"
              resizeMethod="resize"
              onError={() => setFailedUri(uri)}
              style={[
                styles.image,
                {
                  width: size.width * DECODE_SCALE,
                  height: size.height * DECODE_SCALE,
                },
              ]}
            />
          )}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  frame: {alignItems: 'center', justifyContent: 'center'},
  image: {transform: [{scale: 1 / DECODE_SCALE}]},
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
