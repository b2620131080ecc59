import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import {difference} from 'es-toolkit';
import {
  hasProjectFile,
  listProjectFiles,
  readProjectFile,
  XCODE_PROJECT_FILE,
} from '../assets/projectFiles';

const DIRECTORIES_BY_TARGET = {
  Rollsift: ['ios/Rollsift', 'ios/Shared'],
  RollsiftWidgets: ['ios/RollsiftWidgets', 'ios/Shared'],
};
const MEMBER_PATTERN = /\.(swift|m|storyboard|xcassets|xcprivacy|xcstrings)$/;
const MEMBER_PHASES = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'];

/** Returns [objectId, path] for the object and all of its descendants. */
function resolvePaths(objects, objectId, parentPath) {
  const {path: relativePath = '', children = []} = objects[objectId];
  const objectPath = path.posix.join(parentPath, relativePath);
  return [
    [objectId, objectPath],
    ...children.flatMap(childId => resolvePaths(objects, childId, objectPath)),
  ];
}

const listFileReferences = (objects, target, phaseTypes) =>
  target.buildPhases
    .map(phaseId => objects[phaseId])
    .filter(({isa}) => phaseTypes.includes(isa))
    .flatMap(({files}) => files.map(fileId => objects[fileId].fileRef));

function checkMembership(targetName, memberFiles) {
  const expectedFiles = DIRECTORIES_BY_TARGET[targetName].flatMap(directory =>
    listProjectFiles(directory, MEMBER_PATTERN),
  );
  return [
    ...difference(expectedFiles, memberFiles).map(
      file => `${file} is not a member of the target ${targetName}`,
    ),
    ...memberFiles
      .filter(file => !hasProjectFile(file))
      .map(file => `The target ${targetName} lists the absent file ${file}`),
  ];
}

export function checkXcodeTargets() {
  const {objects, rootObject} = parse(readProjectFile(XCODE_PROJECT_FILE));
  const {mainGroup, targets: targetIds} = objects[rootObject];
  const pathsById = new Map(resolvePaths(objects, mainGroup, 'ios'));
  const targets = Object.fromEntries(
    targetIds.map(targetId => [objects[targetId].name, objects[targetId]]),
  );

  const problems = Object.keys(DIRECTORIES_BY_TARGET).flatMap(targetName =>
    checkMembership(
      targetName,
      listFileReferences(objects, targets[targetName], MEMBER_PHASES).map(
        referenceId => pathsById.get(referenceId),
      ),
    ),
  );
  const embeddedIds = listFileReferences(objects, targets.Rollsift, [
    'PBXCopyFilesBuildPhase',
  ]);
  if (!embeddedIds.includes(targets.RollsiftWidgets.productReference)) {
    problems.push('The target Rollsift does not embed RollsiftWidgets.appex');
  }
  return problems;
}
