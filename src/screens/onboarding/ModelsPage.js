import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import PackDownloadButton from '../../components/PackDownloadButton';
import PackDownloadStatus from '../../components/PackDownloadStatus';
import {usePackDownload} from '../../hooks/packs/usePackDownload';
import {MODEL_PACK_IDS} from '../../services/packs/packSchemas';
import OnboardingPage from './OnboardingPage';

export default function ModelsPage({onFinish}) {
  const {t} = useTranslation();
  const download = usePackDownload(MODEL_PACK_IDS, {shouldFetchSize: true});
  const {isReady, isDownloading} = download;
  return (
    <OnboardingPage
      pageIndex={2}
      icon={isReady ? Check : Download}
      title={t(isReady ? 'onboarding.readyTitle' : 'packs.title')}
      message={t(isReady ? 'onboarding.readyMessage' : 'packs.message')}
      details={<PackDownloadStatus download={download} />}>
      {isReady || isDownloading ? (
        <Button label={t('onboarding.finish')} onPress={onFinish} />
      ) : (
        <>
          <PackDownloadButton download={download} />
          <Button
            variant="text"
            isCompact
            label={t('common.notNow')}
            onPress={onFinish}
          />
        </>
      )}
    </OnboardingPage>
  );
}
