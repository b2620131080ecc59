import {isEqual} from 'es-toolkit';
import plist from 'plist';
import {hasProjectFile, readProjectFile} from '../assets/projectFiles';
import {renderNativeFiles} from '../assets/renderNativeFiles';

/** Xcode and CocoaPods reformat property lists and string catalogs, so their values are compared. */
function parseContent(file, content) {
  if (file.endsWith('.plist')) {
    return plist.parse(content);
  }
  return file.endsWith('.xcstrings') ? JSON.parse(content) : content;
}

const isCurrent = (file, expectedContent) =>
  hasProjectFile(file) &&
  isEqual(
    parseContent(file, readProjectFile(file)),
    parseContent(file, expectedContent),
  );

export const checkDerivedFiles = () =>
  Object.entries(renderNativeFiles())
    .filter(([file, expectedContent]) => !isCurrent(file, expectedContent))
    .map(([file]) => `${file} is out of date; run npm run sync:native`);
