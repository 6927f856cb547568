import {readFileSync} from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {listFiles} from './project';

const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Cueshelf', 'modules'];
const EXTENSIONS = {kotlin: '.kt', swift: '.swift'};

// ast-grep accepts one registration per process.
registerDynamicLanguage({kotlin, swift});

function findErrorNodes(node: SgNode): SgNode[] {
  const {start, end} = node.range();
  // The parser inserts a missing token as a zero-width node.
  const isError = node.kind() === 'ERROR' || start.index === end.index;
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns one-based line numbers. */
export function findSyntaxErrorLines(
  language: string,
  source: string,
): number[] {
  return findErrorNodes(parse(language, source).root()).map(
    node => node.range().start.line + 1,
  );
}

export function checkSyntax(): string[] {
  return Object.entries(EXTENSIONS).flatMap(([language, extension]) =>
    SOURCE_DIRECTORIES.flatMap(directory =>
      listFiles(directory, extension),
    ).flatMap(filePath =>
      findSyntaxErrorLines(language, readFileSync(filePath, 'utf8')).map(
        lineNumber => `${filePath}:${lineNumber}: syntax error`,
      ),
    ),
  );
}
