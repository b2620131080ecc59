import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../styles/theme';
import Touchable from './Touchable';

export default function Card({style, ...props}) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
