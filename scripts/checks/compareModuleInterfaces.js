import {isEqual, keyBy, union} from 'es-toolkit';

const listTypes = method => method?.parameters.map(({type}) => type);

// The first parameter has no label in a selector.
const listLabels = method =>
  method?.parameters.slice(1).map(({label}) => label);

function compareMethod({name, kotlin, swift, objectiveC, calls, systems}) {
  const problems = [];
  if (Boolean(kotlin) !== systems.includes('android')) {
    problems.push(`is ${kotlin ? 'unexpected' : 'missing'} in Kotlin`);
  }
  if (Boolean(swift) !== systems.includes('ios')) {
    problems.push(`is ${swift ? 'unexpected' : 'missing'} in Swift`);
  }
  if (
    !isEqual(listTypes(swift), listTypes(objectiveC)) ||
    !isEqual(listLabels(swift), listLabels(objectiveC))
  ) {
    problems.push('differs between Swift and its RCT_EXTERN_METHOD');
  }
  if (kotlin && swift && !isEqual(listTypes(kotlin), listTypes(swift))) {
    problems.push(
      `takes (${listTypes(kotlin)}) in Kotlin but (${listTypes(swift)}) in Swift`,
    );
  }
  if (calls.length === 0) {
    problems.push('is never called from JavaScript');
  }
  const expectedCount = (kotlin ?? swift)?.parameters.length;
  for (const {argumentCount} of calls) {
    if (expectedCount !== undefined && argumentCount !== expectedCount) {
      problems.push(
        `is called with ${argumentCount} arguments; expected ${expectedCount}`,
      );
    }
  }
  return problems.map(problem => `${name} ${problem}`);
}

/** `systemByMethod` names the methods that exist on one system only. */
export function compareModuleInterfaces({
  kotlinMethods,
  swiftMethods,
  objectiveCMethods,
  calls,
  systemByMethod,
}) {
  const [kotlin, swift, objectiveC] = [
    kotlinMethods,
    swiftMethods,
    objectiveCMethods,
  ].map(methods => keyBy(methods, ({name}) => name));
  const names = union(
    Object.keys({...kotlin, ...swift, ...objectiveC}),
    calls.map(({name}) => name),
  );

  return names.flatMap(name =>
    compareMethod({
      name,
      kotlin: kotlin[name],
      swift: swift[name],
      objectiveC: objectiveC[name],
      calls: calls.filter(call => call.name === name),
      systems:
        name in systemByMethod ? [systemByMethod[name]] : ['android', 'ios'],
    }),
  );
}
