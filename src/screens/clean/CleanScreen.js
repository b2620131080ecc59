import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import {useTranslation} from 'react-i18next';
import AccessGate from '../../components/AccessGate';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import CleanHome from './home/CleanHome';

export default function CleanScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Clean')}>
        <IconButton
          icon={History}
          variant="filled"
          label={t('clean.history.title')}
          onPress={() => navigation.navigate('RecentlyTrashed')}
        />
      </TabHeader>
      <AccessGate>
        <CleanHome />
      </AccessGate>
    </Screen>
  );
}
