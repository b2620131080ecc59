import {StyleSheet, View} from 'react-native';
import {useIsRtl} from '../hooks/useLayoutDirection';

/** An icon that points along the reading direction. */
export default function DirectionalIcon({icon: Icon, ...props}) {
  return (
    <View style={useIsRtl() && styles.mirrored}>
      <Icon {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
