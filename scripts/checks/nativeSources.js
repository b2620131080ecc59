import {listProjectFiles} from '../assets/projectFiles';

// ios/Pods and ios/build are left out.
const IOS_SOURCE_DIRECTORIES = [
  'ios/Rollsift',
  'ios/RollsiftWidgets',
  'ios/Shared',
];

export const listKotlinFiles = () =>
  listProjectFiles('android/app/src/main/java', /\.kt$/);

export const listIosFiles = pattern =>
  IOS_SOURCE_DIRECTORIES.flatMap(directory =>
    listProjectFiles(directory, pattern),
  );
