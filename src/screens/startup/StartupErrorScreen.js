import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {activateLanguage, createI18n} from '../../languages/i18n';

/** Shown when the services cannot be created, so it loads the device's language by itself. */
export default function StartupErrorScreen() {
  const [i18n, setI18n] = useState(null);

  useEffect(() => {
    const instance = createI18n();
    activateLanguage(instance, [
      Intl.DateTimeFormat().resolvedOptions().locale,
    ]).then(() => setI18n(instance));
  }, []);

  return (
    i18n && (
      <I18nextProvider i18n={i18n}>
        <Screen>
          <StateView
            icon={TriangleAlert}
            tone="trash"
            title={i18n.t('errors.title')}
            message={i18n.t('errors.startup')}
          />
        </Screen>
      </I18nextProvider>
    )
  );
}
