import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {spacing} from '../../styles/theme';

export default function SettingsSection({title, children}) {
  return (
    <View style={styles.section}>
      {Boolean(title) && (
        <AppText
          variant="badge"
          color="textSecondary"
          role="heading"
          style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
  },
  title: {marginHorizontal: spacing.lg, fontSize: 13, lineHeight: 19},
  card: {paddingVertical: spacing.sm},
});
