import {CaptureProtection} from 'react-native-capture-protection';
import {colors} from '../styles/theme';

// Android ignores these options and sets FLAG_SECURE, which also blocks screenshots.
const SWITCHER_COVER = {
  text: 'Rollsift',
  textColor: colors.text,
  backgroundColor: colors.background,
};

export const captureProtection = {
  async setEnabled(isEnabled) {
    await (isEnabled
      ? CaptureProtection.prevent({appSwitcher: SWITCHER_COVER})
      : CaptureProtection.allow({appSwitcher: true}));
  },
};
