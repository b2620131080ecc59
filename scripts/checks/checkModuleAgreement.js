import {uniq, xor} from 'es-toolkit';
import {ErrorCode} from '../../src/utils/errors';
import {listProjectFiles, readProjectFile} from '../assets/projectFiles';
import {compareModuleInterfaces} from './compareModuleInterfaces';
import {listIosFiles, listKotlinFiles} from './nativeSources';
import {
  readJavaScriptCalls,
  readKotlinMethods,
  readObjectiveCMethods,
  readSwiftMethods,
} from './readModuleInterfaces';

const SYSTEM_BY_METHOD = {
  'IndexScheduler.finishTask': 'ios',
  'MediaAccess.requestTrashState': 'android',
  'StoreBilling.syncPurchases': 'ios',
  'WidgetBridge.prepareImageDirectory': 'ios',
  'WidgetBridge.publishSnapshot': 'ios',
};
const SYSTEM_BY_EVENT = {
  'IndexScheduler.taskStarted': 'ios',
  'MediaAccess.galleryChanged': 'android',
};
const ANDROID_PACKAGE = 'android/app/src/main/java/app/rollsift';

const listMatches = (sources, pattern) =>
  uniq([...sources.join('\n').matchAll(pattern)].map(match => match[1]));

function checkRegistration(kotlinSources) {
  const declaredNames = listMatches(kotlinSources, /const val NAME = "(\w+)"/g);
  const registeredNames = listMatches(
    [readProjectFile(`${ANDROID_PACKAGE}/RollsiftPackage.kt`)],
    /(\w+)\.NAME to ::\1/g,
  );
  return xor(declaredNames, registeredNames).map(
    name => `${name} is not both declared and listed in RollsiftPackage`,
  );
}

/** Event names have the form Module.event. */
function checkEventNames(javaScriptSources, sourcesBySystem, moduleNames) {
  const pattern = new RegExp(
    `['"]((?:${moduleNames.join('|')})\\.\\w+)['"]`,
    'g',
  );
  const subscribedNames = listMatches(javaScriptSources, pattern);
  return Object.entries(sourcesBySystem).flatMap(([system, sources]) =>
    xor(
      subscribedNames.filter(
        name => (SYSTEM_BY_EVENT[name] ?? system) === system,
      ),
      listMatches(sources, pattern),
    ).map(
      name =>
        `Event ${name} is not both emitted and subscribed to on ${system}`,
    ),
  );
}

function checkErrorCodes() {
  const sources = [
    `${ANDROID_PACKAGE}/bridge/ModuleError.kt`,
    'ios/Rollsift/Modules/Bridge/ModuleError.swift',
  ].map(readProjectFile);
  return listMatches(sources, /(?:^ {2}|= ")([A-Z_]+)[,"]$/gm)
    .filter(code => code !== 'UNEXPECTED' && !(code in ErrorCode))
    .map(code => `Rejection code ${code} is not in src/utils/errors.js`);
}

export function checkModuleAgreement() {
  const kotlinSources = listKotlinFiles().map(readProjectFile);
  const swiftSources = listIosFiles(/\.swift$/).map(readProjectFile);
  const javaScriptSources = listProjectFiles('src/platform', /\.js$/).map(
    readProjectFile,
  );
  const moduleNames = /const \{([^}]*)\} = NativeModules/
    .exec(readProjectFile('src/platform/nativeModules.js'))[1]
    .match(/\w+/g);

  return [
    ...compareModuleInterfaces({
      kotlinMethods: kotlinSources.flatMap(readKotlinMethods),
      swiftMethods: swiftSources.flatMap(readSwiftMethods),
      objectiveCMethods: listIosFiles(/\.m$/)
        .map(readProjectFile)
        .flatMap(readObjectiveCMethods),
      calls: javaScriptSources.flatMap(source =>
        readJavaScriptCalls(source, moduleNames),
      ),
      systemByMethod: SYSTEM_BY_METHOD,
    }),
    ...checkRegistration(kotlinSources),
    ...checkEventNames(
      javaScriptSources,
      {
        android: kotlinSources,
        ios: swiftSources.filter(source =>
          source.includes('RCTEventEmitter {'),
        ),
      },
      moduleNames,
    ),
    ...checkErrorCodes(),
  ];
}
