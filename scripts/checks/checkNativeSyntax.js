import {Language, Parser} from 'web-tree-sitter';
import {readProjectFile} from '../assets/projectFiles';
import {listIosFiles, listKotlinFiles} from './nativeSources';

function listErrorNodes(node) {
  if (node.isError || node.isMissing) {
    return [node];
  }
  return node.hasError ? node.children.flatMap(listErrorNodes) : [];
}

async function checkFiles(files, grammarPath) {
  const parser = new Parser();
  parser.setLanguage(await Language.load(require.resolve(grammarPath)));
  return files.flatMap(file => {
    const {rootNode} = parser.parse(readProjectFile(file));
    return listErrorNodes(rootNode).map(
      ({startPosition: {row, column}}) =>
        `${file}:${row + 1}:${column + 1}: syntax error`,
    );
  });
}

/** Parses the sources with tree-sitter. This finds no type errors. */
export async function checkNativeSyntax() {
  await Parser.init();
  return [
    ...(await checkFiles(
      listKotlinFiles(),
      '@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
    )),
    ...(await checkFiles(
      listIosFiles(/\.swift$/),
      'tree-sitter-wasms/out/tree-sitter-swift.wasm',
    )),
  ];
}
