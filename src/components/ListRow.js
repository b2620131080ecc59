import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../styles/theme';
import AppText from './AppText';
import DirectionalIcon from './DirectionalIcon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row with an icon and texts. `children` go at its end; a pressable row without any shows a chevron. */
export default function ListRow({
  icon,
  tone,
  title,
  titleScript,
  description,
  descriptionColor = 'textSecondary',
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.texts}>
        <AppText variant="label" script={titleScript}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="footnote" color={descriptionColor}>
            {description}
          </AppText>
        )}
      </View>
      {children ??
        (props.onPress && (
          <DirectionalIcon
            icon={ChevronRight}
            color={colors.textSecondary}
            size={20}
          />
        ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
