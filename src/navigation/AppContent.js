import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Toast from '../components/Toast';
import {useServiceEvents} from '../hooks/useServiceEvents';
import {useServices} from '../hooks/useServices';
import {useToast} from '../hooks/useToast';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import {ErrorCode} from '../utils/errors';
import RootNavigator from './RootNavigator';

/** Starts the services and shows onboarding or the app. */
export default function AppContent({navigatorOptions}) {
  const {i18n} = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const {showError} = useToast();
  const isOnboarded = useSelector(state => state.settings.isOnboarded);
  const reportError = useEffectEvent(showError);

  useEffect(() => {
    services.start().catch(error => reportError(error));
    if (services.database.wasReset) {
      reportError({code: ErrorCode.DATABASE_CORRUPT});
    }
  }, [services]);

  useServiceEvents(['databaseReset'], () => {
    showError({code: ErrorCode.DATABASE_CORRUPT});
    queryClient.resetQueries();
  });

  return (
    <View style={[styles.content, {direction: i18n.dir()}]}>
      {isOnboarded ? (
        <RootNavigator navigatorOptions={navigatorOptions} />
      ) : (
        <OnboardingScreen />
      )}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
