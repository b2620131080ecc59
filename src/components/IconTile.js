import {StyleSheet, View} from 'react-native';
import {tones} from '../styles/theme';

/** An icon on a tinted rounded square; `tone` is a key of `tones`. */
export default function IconTile({icon: Icon, tone = 'accent', size = 40}) {
  const {color, tint} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: tint,
        },
      ]}>
      <Icon color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
