import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import CheckMark from '../../components/CheckMark';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useServices} from '../../hooks/useServices';
import {useSettings} from '../../hooks/useSettings';
import {useToast} from '../../hooks/useToast';
import {LANGUAGES} from '../../languages';
import SettingsSection from './SettingsSection';

export default function LanguageScreen() {
  const {t} = useTranslation();
  const {language} = useServices();
  const {showError} = useToast();
  const [settings] = useSettings();
  const options = [
    {code: null, name: t('settings.deviceLanguage')},
    ...LANGUAGES,
  ];

  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScrollView role="radiogroup">
        <SettingsSection>
          {options.map(({code, name, script}) => (
            <ListRow
              key={code ?? 'device'}
              role="radio"
              aria-checked={code === settings.language}
              title={name}
              titleScript={script}
              onPress={() => language.selectLanguage(code).catch(showError)}>
              <CheckMark isChecked={code === settings.language} />
            </ListRow>
          ))}
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}
