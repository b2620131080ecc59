import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../styles/theme';
import SizeComparison from './SizeComparison';

/** Shows the difference between `beforeBytes` and `afterBytes`, estimated or actual. */
export default function SavingCard({
  icon,
  label,
  beforeBytes,
  afterBytes,
  message,
}) {
  const {formatBytes} = useFormat();
  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <View accessible style={styles.texts}>
          <AppText variant="footnote" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="display" maxFontSizeMultiplier={1.2}>
            {formatBytes(beforeBytes - afterBytes)}
          </AppText>
        </View>
        <IconTile icon={icon} size={48} />
      </View>
      <SizeComparison beforeBytes={beforeBytes} afterBytes={afterBytes} />
      <AppText variant="footnote" color="textSecondary">
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  headline: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
