import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BottomBar from '../../components/BottomBar';
import FeatureList from '../../components/FeatureList';
import {spacing} from '../../styles/theme';
import VaultIllustration from './VaultIllustration';

/** An introduction: a title over `facts` (`{icon, label}`) and an optional `warning`, with `children` as its fixed action. */
export default function FactsPage({title, facts, warning, children}) {
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <VaultIllustration isSmall />
          <AppText variant="subtitle" role="heading" isCentered>
            {title}
          </AppText>
        </View>
        <FeatureList features={facts} />
        {Boolean(warning) && (
          <Banner icon={TriangleAlert} tone="trash" message={warning} />
        )}
      </ScrollView>
      <BottomBar>{children}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  heading: {alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs},
});
