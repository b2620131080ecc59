import {compareModuleInterfaces} from '../../scripts/checks/compareModuleInterfaces';
import {
  readJavaScriptCalls,
  readKotlinMethods,
  readObjectiveCMethods,
  readSwiftMethods,
} from '../../scripts/checks/readModuleInterfaces';

const SOURCES = {
  kotlin: `@ReactMethod fun copy(source: String, limit: Double, promise: Promise) {}
    const val NAME = "Sample"`,
  swift: `@objc(Sample) class Sample {
    @objc func copy(_ source: String, limit: Double,
      resolve: @escaping RCTPromiseResolveBlock, reject: @escaping RCTPromiseRejectBlock) {} }`,
  objectiveC: `RCT_EXTERN_MODULE(Sample, NSObject)
    RCT_EXTERN_METHOD(copy:(NSString *)source limit:(double)limit
      resolve:(RCTPromiseResolveBlock)resolve reject:(RCTPromiseRejectBlock)reject)`,
  javaScript: 'Sample.copy(source, 1);',
};

const compareSources = ({kotlin, swift, objectiveC, javaScript}) =>
  compareModuleInterfaces({
    kotlinMethods: readKotlinMethods(kotlin),
    swiftMethods: readSwiftMethods(swift),
    objectiveCMethods: readObjectiveCMethods(objectiveC),
    calls: readJavaScriptCalls(javaScript, ['Sample']),
    systemByMethod: {},
  });

test('finds no problem when all four sources agree', () => {
  expect(compareSources(SOURCES)).toEqual([]);
});

test.each([
  ['javaScript', ', 1', '', 'is called with 1 arguments; expected 2'],
  ['kotlin', '"Sample"', '"Other"', 'is missing in Kotlin'],
  ['kotlin', ') {}', ') = launch {}', 'is missing in Kotlin'],
  [
    'kotlin',
    'Double',
    'Boolean',
    'takes (string,boolean) in Kotlin but (string,number) in Swift',
  ],
  ['swift', 'func copy', 'func move', 'is missing in Swift'],
  [
    'objectiveC',
    'limit:',
    'count:',
    'differs between Swift and its RCT_EXTERN_METHOD',
  ],
])(
  'reports the %s change from "%s" to "%s"',
  (language, original, replacement, problem) => {
    const sources = {
      ...SOURCES,
      [language]: SOURCES[language].replace(original, replacement),
    };

    expect(compareSources(sources)).toContain(`Sample.copy ${problem}`);
  },
);
