import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import Languages from 'lucide-react-native/icons/languages';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import {useLibraryAccess} from '../../hooks/useLibraryAccess';
import {useServices} from '../../hooks/useServices';
import {DEFAULT_LANGUAGE, getLanguage} from '../../languages';
import {getTranslationPackId} from '../../services/packs/packSchemas';
import {spacing} from '../../styles/theme';
import PackRow from './PackRow';
import PlanSection from './PlanSection';
import ReminderSection from './ReminderSection';
import SearchSection from './SearchSection';
import SettingsSection from './SettingsSection';

/** The blocked state as a card, so that the language and the plan stay reachable. */
function AccessSection() {
  const {t} = useTranslation();
  const {status, actionLabel, grantAccess} = useLibraryAccess();
  return (
    status !== 'granted' && (
      <SettingsSection>
        <ListRow
          icon={Images}
          tone="trash"
          title={t(`access.${status}.title`)}
          description={t(`access.${status}.message`)}
        />
        <Button
          isCompact
          label={actionLabel}
          onPress={grantAccess}
          style={styles.accessButton}
        />
      </SettingsSection>
    )
  );
}

export default function SettingsScreen({navigation}) {
  const {t, i18n} = useTranslation();
  const {appVersion} = useServices().platform.config;
  const {code, name} = getLanguage(i18n.language);

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Settings')} />
      <ScrollView>
        <AccessSection />
        <PlanSection />
        <SearchSection />
        <SettingsSection>
          <ListRow
            icon={Globe}
            title={t('settings.language')}
            description={name}
            onPress={() => navigation.navigate('Language')}
          />
          {code !== DEFAULT_LANGUAGE && (
            <PackRow
              packId={getTranslationPackId(code)}
              icon={Languages}
              title={t('search.languagePack', {language: name})}
            />
          )}
        </SettingsSection>
        <ReminderSection />
        <SettingsSection>
          <ListRow
            icon={ShieldCheck}
            title={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={ScrollText}
            title={t('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.version}>
          {t('settings.version', {version: appVersion})}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accessButton: {marginVertical: spacing.sm},
  version: {marginBottom: spacing.xl},
});
