import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useSettings} from '../../hooks/useSettings';
import SettingsSection from './SettingsSection';
import SwitchRow from './SwitchRow';

const selectInstalledBytes = state =>
  sumBy(Object.values(state.packs), pack =>
    pack.isInstalled ? pack.bytes : 0,
  );

function RebuildRow() {
  const {t} = useTranslation();
  const {indexing} = useServices();
  const {contentCount, totalCount} = useSelector(state => state.indexing);
  const [isConfirming, setIsConfirming] = useState(false);

  function rebuildIndex() {
    setIsConfirming(false);
    indexing.rebuildIndex();
  }

  return (
    <>
      <ListRow
        icon={RefreshCw}
        title={t('settings.rebuild')}
        description={t('indexing.progress', {
          done: contentCount,
          total: totalCount,
        })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.rebuildTitle')}
        message={t('settings.rebuildMessage')}
        confirmLabel={t('settings.rebuildConfirm')}
        onConfirm={rebuildIndex}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export default function SearchSection() {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const navigation = useNavigation();
  const [{chargeOnlyIndexing}, updateSettings] = useSettings();
  const installedBytes = useSelector(selectInstalledBytes);

  return (
    <SettingsSection title={t('tabs.Search')}>
      <SwitchRow
        icon={BatteryCharging}
        title={t('settings.chargeOnly')}
        isOn={chargeOnlyIndexing}
        onChange={isOn => updateSettings({chargeOnlyIndexing: isOn})}
      />
      <ListRow
        icon={HardDrive}
        title={t('settings.packs')}
        description={
          installedBytes > 0
            ? t('packs.installed', {size: formatBytes(installedBytes)})
            : t('packs.missing')
        }
        onPress={() => navigation.navigate('Packs')}
      />
      {installedBytes > 0 && <RebuildRow />}
    </SettingsSection>
  );
}
