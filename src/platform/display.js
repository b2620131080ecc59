import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const display = {
  setKeepAwake: async isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
