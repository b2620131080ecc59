import {range} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {colors, radii} from '../styles/theme';
import AppText from './AppText';
import Thumbnail from './Thumbnail';

const SLOT_COUNT = 4;

/** Up to four square thumbnails. The last one states how many of `totalCount` items are not shown. */
export default function PreviewStrip({items, totalCount}) {
  const {formatNumber} = useFormat();
  const hiddenCount = totalCount - (SLOT_COUNT - 1);
  return (
    <View aria-hidden style={styles.strip}>
      {range(SLOT_COUNT).map(index => (
        <View key={index} style={styles.slot}>
          {index < totalCount && (
            <Thumbnail item={items[index]} style={styles.thumbnail}>
              {index === SLOT_COUNT - 1 && hiddenCount > 1 && (
                <View style={styles.overflow}>
                  <AppText variant="label" maxFontSizeMultiplier={1.1}>
                    +{formatNumber(hiddenCount)}
                  </AppText>
                </View>
              )}
            </Thumbnail>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: 6},
  slot: {flex: 1, aspectRatio: 1},
  thumbnail: {flex: 1, borderRadius: radii.thumbnail},
  overflow: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
