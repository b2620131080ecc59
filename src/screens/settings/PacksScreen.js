import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {DEFAULT_LANGUAGE, LANGUAGES} from '../../languages';
import {getTranslationPackId} from '../../services/packs/packSchemas';
import PackRow from './PackRow';
import SettingsSection from './SettingsSection';

export default function PacksScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.packs')} />
      <ScrollView>
        <SettingsSection title={t('packs.models')}>
          <PackRow
            packId="search"
            icon={ScanSearch}
            title={t('packs.search')}
          />
          <PackRow packId="ocr" icon={ScanText} title={t('packs.ocr')} />
        </SettingsSection>
        <SettingsSection title={t('packs.languages')}>
          {LANGUAGES.filter(({code}) => code !== DEFAULT_LANGUAGE).map(
            ({code, name, script}) => (
              <PackRow
                key={code}
                packId={getTranslationPackId(code)}
                title={name}
                titleScript={script}
              />
            ),
          )}
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
