import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('rollsift');

export const keyValueStore = {
  getItem: key => storage.getItem(key),
  setItem: (key, value) => storage.setItem(key, value),
  removeItem: key => storage.removeItem(key),
};
