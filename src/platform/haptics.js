import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
};

export const haptics = {trigger: kind => trigger(FEEDBACK_TYPES[kind])};
