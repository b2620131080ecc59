import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../styles/theme';

const GRID_CELL_COUNT = 18;

/** The loading state of a screen: a three-column grid, or cards of the given `heights`. */
export default function Skeleton({heights}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, heights ? styles.cards : styles.grid]}>
      {heights
        ? heights.map((height, index) => (
            <View
              key={index}
              style={[
                styles.card,
                {height, opacity: 1 - index / (heights.length + 1)},
              ]}
            />
          ))
        : Array.from({length: GRID_CELL_COUNT}, (_, index) => (
            <View
              key={index}
              style={[styles.cell, {opacity: 1 - Math.floor(index / 3) / 7}]}
            />
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  cards: {gap: spacing.md, paddingHorizontal: spacing.lg},
  card: {borderRadius: radii.card, backgroundColor: colors.surface},
  grid: {flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start'},
  cell: {
    width: '33.33%',
    aspectRatio: 1,
    borderWidth: sizes.gridGap / 2,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
});
