const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const exposeHostTypedArrays = require('./exposeHostTypedArrays');

module.exports = exposeHostTypedArrays(ReactNativeEnvironment);
