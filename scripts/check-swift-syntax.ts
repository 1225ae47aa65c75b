// Fails on a syntax error in any Swift file. It needs no Swift toolchain and checks no types.
import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'modules';

/** The parser recovers by wrapping tokens in an `ERROR` node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [node];
  }
  return node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(filePath: string): string[] {
  const rootNode = parse('swift', readFileSync(filePath, 'utf8')).root();
  return findErrorNodes(rootNode).map((node) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}: syntax error`;
  });
}

registerDynamicLanguage({ swift: swiftLanguage });

const filePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => relativePath.endsWith('.swift'))
  .map((relativePath) => path.join(SOURCE_DIRECTORY, relativePath));
if (filePaths.length === 0) {
  throw new Error(`SOURCE_DIRECTORY (${SOURCE_DIRECTORY}) contains no Swift file`);
}

const syntaxErrors = filePaths.flatMap(findSyntaxErrors);
if (syntaxErrors.length > 0) {
  console.error(syntaxErrors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`Parsed ${filePaths.length} Swift files without a syntax error.`);
}
