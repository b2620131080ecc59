import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../styles/theme';

/** The root of a screen, inside the safe area. On a tab, the tab bar covers the bottom inset. */
export default function Screen({isTab, style, ...props}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
});
