import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import StateView from '../../components/StateView';
import IndexingBanner from '../search/IndexingBanner';
import ModelPrompt from '../search/ModelPrompt';

/** Says "none found" only when the text of every photo has been read. */
export default function SweepEmptyState() {
  const {t} = useTranslation();
  const {phase, textCount, totalCount} = useSelector(state => state.indexing);
  if (phase === 'done' && textCount >= totalCount) {
    return (
      <StateView
        icon={ShieldCheck}
        title={t('vault.sweep.noneTitle')}
        message={t('vault.sweep.noneMessage')}
      />
    );
  }
  // Indexing is also 'done' with photos unread when only the OCR pack is missing.
  if (phase === 'waitingForModels' || phase === 'done') {
    return <ModelPrompt icon={ScanSearch} title={t('vault.facts.sweep')} />;
  }
  return (
    <>
      <IndexingBanner />
      <StateView
        icon={ScanSearch}
        title={t('vault.sweep.searching')}
        message={t('vault.sweep.searchingMessage')}
      />
    </>
  );
}
