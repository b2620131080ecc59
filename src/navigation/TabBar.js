import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import {colors, radii, sizes} from '../styles/theme';

export default function TabBar({state, descriptors, navigation, insets}) {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const Icon = descriptors[route.key].options.tabBarIcon;
        const color = isSelected ? colors.accent : colors.textSecondary;
        const label = t(`tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isSelected && styles.selectedIndicator,
              ]}>
              <Icon color={color} size={sizes.icon} strokeWidth={1.9} />
            </View>
            <AppText
              variant="caption"
              color={isSelected ? colors.text : color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', backgroundColor: colors.surface},
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 6,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIndicator: {backgroundColor: colors.accentTint},
});
