import {StyleSheet} from 'react-native';
import Badge from '../../components/Badge';
import {colors} from '../../styles/theme';

/** An accent Badge on an opaque ground, so that it is legible over any photo. */
export default function AccentBadge({style, ...props}) {
  return <Badge tone="accent" style={[styles.opaque, style]} {...props} />;
}

const styles = StyleSheet.create({
  opaque: {backgroundColor: colors.viewerBackground},
});
