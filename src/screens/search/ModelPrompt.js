import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import PackDownloadButton from '../../components/PackDownloadButton';
import PackDownloadStatus from '../../components/PackDownloadStatus';
import StateView from '../../components/StateView';
import {usePackDownload} from '../../hooks/packs/usePackDownload';
import {MODEL_PACK_IDS} from '../../services/packs/packSchemas';

/** Offers the search models. `icon` and `title` replace those of Search for another feature. */
export default function ModelPrompt({icon = Search, title}) {
  const {t} = useTranslation();
  const download = usePackDownload(MODEL_PACK_IDS, {shouldFetchSize: true});
  return (
    <StateView
      icon={icon}
      title={title ?? t('packs.title')}
      message={t(download.isCorrupt ? 'packs.corrupt' : 'packs.message')}>
      <PackDownloadStatus download={download} />
      <PackDownloadButton download={download} />
    </StateView>
  );
}
