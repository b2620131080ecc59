import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import AppContent from './src/navigation/AppContent';
import StartupErrorScreen from './src/screens/startup/StartupErrorScreen';
import AppProviders from './src/store/AppProviders';
import {colors} from './src/styles/theme';

/**
 * `services` is the result of `createServices`, or its promise. `onReady` is
 * called once there is something to show; `navigatorOptions` go to both navigators.
 */
export default function App({services, navigatorOptions, onReady}) {
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    Promise.allSettled([services]).then(([result]) => setOutcome(result));
  }, [services]);

  useEffect(() => {
    if (outcome) {
      onReady?.();
    }
  }, [outcome, onReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        {outcome?.status === 'rejected' && <StartupErrorScreen />}
        {outcome?.status === 'fulfilled' && (
          <AppProviders services={outcome.value}>
            <ErrorBoundary>
              <AppContent navigatorOptions={navigatorOptions} />
            </ErrorBoundary>
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
