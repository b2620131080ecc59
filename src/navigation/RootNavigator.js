import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator, TransitionPresets} from '@react-navigation/stack';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import CleanScreen from '../screens/clean/CleanScreen';
import cleanRoutes from '../screens/clean/routes';
import compressRoutes from '../screens/compress/routes';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import searchRoutes from '../screens/search/routes';
import SearchScreen from '../screens/search/SearchScreen';
import settingsRoutes from '../screens/settings/routes';
import SettingsScreen from '../screens/settings/SettingsScreen';
import vaultRoutes from '../screens/vault/routes';
import VaultScreen from '../screens/vault/VaultScreen';
import {colors} from '../styles/theme';
import TabBar from './TabBar';
import {useDeepLinks} from './useDeepLinks';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const STACK_ROUTES = {
  ...cleanRoutes,
  ...compressRoutes,
  ...searchRoutes,
  ...vaultRoutes,
  ...settingsRoutes,
};
const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

function TabNavigator({navigatorOptions}) {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}
      {...navigatorOptions}>
      <Tabs.Screen
        name="Clean"
        component={CleanScreen}
        options={{tabBarIcon: Sparkles}}
      />
      <Tabs.Screen
        name="Search"
        component={SearchScreen}
        options={{tabBarIcon: Search}}
      />
      <Tabs.Screen
        name="Vault"
        component={VaultScreen}
        options={{tabBarIcon: LockKeyhole}}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{tabBarIcon: Settings}}
      />
    </Tabs.Navigator>
  );
}

export default function RootNavigator({navigatorOptions}) {
  const {i18n} = useTranslation();
  const navigationRef = useNavigationContainerRef();
  useDeepLinks(navigationRef);
  const motionOptions = useReducedMotion() && {animation: 'none'};

  return (
    <NavigationContainer
      theme={THEME}
      ref={navigationRef}
      direction={i18n.dir()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...motionOptions,
        }}
        {...navigatorOptions}>
        <Stack.Screen name="Tabs">
          {() => <TabNavigator navigatorOptions={navigatorOptions} />}
        </Stack.Screen>
        {Object.entries(STACK_ROUTES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={TransitionPresets.ModalSlideFromBottomIOS}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
