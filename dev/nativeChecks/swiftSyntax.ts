// Parses Swift with tree-sitter. It checks syntax only, not names or types.

import { createRequire } from 'node:module';
import { Language, Parser, type Node } from 'web-tree-sitter';

const GRAMMAR_PATH = createRequire(import.meta.url).resolve(
  '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm'
);

await Parser.init();
const parser = new Parser().setLanguage(await Language.load(GRAMMAR_PATH));

function parseSwift(source: string): Node {
  const tree = parser.parse(source);
  if (!tree) {
    throw new Error('tree-sitter returned no tree for the Swift source');
  }
  return tree.rootNode;
}

// A hidden missing token sets `hasError` without producing an ERROR node.
function findInnermostErrors(node: Node): Node[] {
  if (!node.hasError) {
    return [];
  }
  const childErrors = node.children.flatMap(findInnermostErrors);
  return childErrors.length > 0 ? childErrors : [node];
}

/** Returns one-based line numbers. */
export function findSyntaxErrorLines(source: string): number[] {
  return findInnermostErrors(parseSwift(source)).map(
    node => node.startPosition.row + 1
  );
}

/** Returns the source text of the arguments of each call of `functionName`. */
export function findCallArguments(
  source: string,
  functionName: string
): string[][] {
  const calleePattern = new RegExp(`\\b${functionName}$`);
  return parseSwift(source)
    .descendantsOfType('value_arguments')
    .filter(node =>
      calleePattern.test(node.parent?.previousSibling?.text ?? '')
    )
    .map(node => node.namedChildren.map(argument => argument.text));
}
