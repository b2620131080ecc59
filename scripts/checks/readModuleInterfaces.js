import {parseSync, traverse} from '@babel/core';

// Each reader returns methods as {name: 'Module.method', parameters: [{label, type}]}, without the promise.

const JAVASCRIPT_TYPES = {
  BOOL: 'boolean',
  Bool: 'boolean',
  Boolean: 'boolean',
  Double: 'number',
  double: 'number',
  NSArray: 'array',
  ReadableArray: 'array',
  '[String]': 'array',
  NSDictionary: 'object',
  ReadableMap: 'object',
  NSString: 'string',
  String: 'string',
};

function readMethods(source, modulePattern, methodPattern, parameterPattern) {
  const moduleName = modulePattern.exec(source)?.[1];
  if (!moduleName) {
    return [];
  }
  return [...source.matchAll(methodPattern)].map(({groups}) => ({
    name: `${moduleName}.${groups.name}`,
    parameters: [...groups.parameters.matchAll(parameterPattern)]
      .map(match => match.groups)
      .filter(({type}) => !type.includes('Promise'))
      .map(({label, type}) => ({label, type: JAVASCRIPT_TYPES[type] ?? type})),
  }));
}

/** Matches block bodies only: the bridge rejects a method whose expression body returns a value. */
export const readKotlinMethods = source =>
  readMethods(
    source,
    /const val NAME = "(\w+)"/,
    /@ReactMethod\s+fun (?<name>\w+)\((?<parameters>[^)]*promise: Promise,?\s*)\) \{/g,
    /(?<label>\w+): (?<type>\w+)/g,
  );

export const readSwiftMethods = source =>
  readMethods(
    source,
    /@objc\((\w+)\)/,
    /@objc func (?<name>\w+)\(\s*_ (?<parameters>[^)]*resolve: [^)]*reject: [^)]*)\)/g,
    /(?<label>\w+): (?:@escaping )?(?<type>[\w[\]]+)/g,
  );

export const readObjectiveCMethods = source =>
  readMethods(
    source,
    /RCT_EXTERN_MODULE\((\w+),/,
    /RCT_EXTERN_METHOD\((?<name>\w+)(?<parameters>:.*?reject:\(RCTPromiseRejectBlock\)reject)\)/gs,
    /(?<label>\w*):\((?<type>\w+)/g,
  );

/** Returns each call on one of `moduleNames` as {name: 'Module.method', argumentCount}. */
export function readJavaScriptCalls(source, moduleNames) {
  const calls = [];
  const syntaxTree = parseSync(source, {
    babelrc: false,
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(syntaxTree, {
    CallExpression({node}) {
      const {object, property} = node.callee;
      if (moduleNames.includes(object?.name)) {
        calls.push({
          name: `${object.name}.${property.name}`,
          argumentCount: node.arguments.length,
        });
      }
    },
  });
  return calls;
}
