import {useTranslation} from 'react-i18next';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {useCompressionActions} from '../../hooks/compress/useCompressionActions';
import {useCompressionState} from '../../hooks/compress/useCompressionQueries';
import BatchView from './BatchView';
import CandidateList from './CandidateList';
import {ICON_BY_KIND} from './kindIcons';

const SKELETON_HEIGHTS = [150, 64, 64, 64, 64];

export default function CompressScreen({route}) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const query = useCompressionState(kind);
  const actions = useCompressionActions(kind);

  function renderContent({batch, candidates, isSupported}) {
    if (batch.phase !== 'idle') {
      return <BatchView kind={kind} batch={batch} actions={actions} />;
    }
    if (!isSupported) {
      return (
        <StateView
          icon={ICON_BY_KIND[kind]}
          tone="neutral"
          title={t('compress.unsupportedTitle')}
          message={t('compress.reason.noEncoder')}
        />
      );
    }
    if (candidates.length === 0) {
      return (
        <StateView
          icon={ICON_BY_KIND[kind]}
          title={t('compress.emptyTitle')}
          message={t(`compress.${kind}.empty`)}
        />
      );
    }
    return (
      <CandidateList
        kind={kind}
        candidates={candidates}
        onStart={actions.startBatch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t(`compress.${kind}.title`)} />
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}
