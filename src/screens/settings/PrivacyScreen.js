import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Illustration from '../../components/Illustration';
import LegalLinks from '../../components/LegalLinks';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {spacing} from '../../styles/theme';
import SettingsSection from './SettingsSection';

const STATEMENT_ICONS = {
  photos: Smartphone,
  tracking: EyeOff,
  network: Wifi,
  purchases: CreditCard,
};

export default function PrivacyScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy')} />
      <ScrollView>
        <View style={styles.illustration}>
          <Illustration icon={ShieldCheck} width={200} />
        </View>
        {Object.entries(STATEMENT_ICONS).map(([name, icon]) => (
          <SettingsSection key={name}>
            <ListRow
              icon={icon}
              title={t(`privacy.${name}.title`)}
              description={t(`privacy.${name}.message`)}
            />
          </SettingsSection>
        ))}
        <LegalLinks />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {alignItems: 'center', marginBottom: spacing.lg},
});
