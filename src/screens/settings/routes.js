import LanguageScreen from './LanguageScreen';
import LicensesScreen from './LicensesScreen';
import PacksScreen from './PacksScreen';
import PrivacyScreen from './PrivacyScreen';

export default {
  Language: LanguageScreen,
  Licenses: LicensesScreen,
  Packs: PacksScreen,
  Privacy: PrivacyScreen,
};
