import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import AccessGate from '../../components/AccessGate';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';
import ModelPrompt from './ModelPrompt';
import SearchPanel from './SearchPanel';

export default function SearchScreen() {
  const {t} = useTranslation();
  const hasModels = useSelector(state =>
    Boolean(state.packs.search?.isInstalled),
  );
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Search')} />
      <AccessGate>{hasModels ? <SearchPanel /> : <ModelPrompt />}</AccessGate>
    </Screen>
  );
}
