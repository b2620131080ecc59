import Eye from 'lucide-react-native/icons/eye';
import ImageUp from 'lucide-react-native/icons/image-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {useServices} from '../../hooks/useServices';
import {useVaultStatus} from '../../hooks/vault/useVaultStatus';
import {spacing} from '../../styles/theme';
import ItemActionSheet from './ItemActionSheet';
import RecoveryCodeCard from './RecoveryCodeCard';
import VaultGate from './VaultGate';

function Options() {
  const {t} = useTranslation();
  const {vault} = useServices();
  const {items} = useVaultStatus();
  const [recoveryCode, setRecoveryCode] = useState(null);
  const [restoredItems, setRestoredItems] = useState(null);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <AppText variant="heading" role="heading">
          {t('vault.code.title')}
        </AppText>
        <AppText color="textSecondary">{t('vault.code.explanation')}</AppText>
        {recoveryCode ? (
          <RecoveryCodeCard recoveryCode={recoveryCode} style={styles.code} />
        ) : (
          <Button
            variant="secondary"
            icon={Eye}
            label={t('vault.code.show')}
            onPress={() => setRecoveryCode(vault.getRecoveryCode())}
          />
        )}
      </Card>
      <Card style={styles.card}>
        <AppText variant="heading" role="heading">
          {t('vault.leavingTitle')}
        </AppText>
        <AppText color="textSecondary">{t('vault.facts.uninstall')}</AppText>
        <Button
          variant="secondary"
          icon={ImageUp}
          label={t('vault.restore.all')}
          disabled={items.length === 0}
          onPress={() => setRestoredItems(items)}
        />
      </Card>
      {restoredItems && (
        <ItemActionSheet
          action="restore"
          items={restoredItems}
          onClose={() => setRestoredItems(null)}
        />
      )}
    </ScrollView>
  );
}

export default function OptionsScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('vault.options')} />
      <VaultGate>
        <Options />
      </VaultGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs},
  card: {gap: spacing.md},
  code: {padding: 0},
});
