import {checkAndroidReferences} from './checkAndroidReferences';
import {checkAutolinking} from './checkAutolinking';
import {checkDerivedFiles} from './checkDerivedFiles';
import {checkModuleAgreement} from './checkModuleAgreement';
import {checkNativeSyntax} from './checkNativeSyntax';
import {checkXcodeTargets} from './checkXcodeTargets';
import {runChecks} from './runChecks';

runChecks({
  'Kotlin and Swift syntax': checkNativeSyntax,
  'JavaScript, Kotlin and Swift agreement': checkModuleAgreement,
  'Xcode target membership': checkXcodeTargets,
  'Android resources and components': checkAndroidReferences,
  'Strings, fonts and version': checkDerivedFiles,
  Autolinking: checkAutolinking,
});
