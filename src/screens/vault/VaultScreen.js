import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import VaultContents from './VaultContents';
import VaultGate from './VaultGate';

export default function VaultScreen() {
  const {t} = useTranslation();
  return (
    <Screen isTab>
      <VaultGate header={<TabHeader title={t('tabs.Vault')} />}>
        <VaultContents />
      </VaultGate>
    </Screen>
  );
}
