// Finds missing imports in the Wear OS app, which no compiler in CI can build.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(
  __dirname,
  '../src/main/kotlin/app/quadrello/wear'
);
const COMMENT_OR_STRING_PATTERN = /\/\*[^]*?\*\/|\/\/.*|"(?:[^"\\\n]|\\.)*"/g;
const TYPE_REFERENCE_PATTERN = /(?<![\w.])([A-Z][a-z]\w*)/g;
const DECLARATION_PATTERN = /(?:class|object|fun) (?:\w+\.)?(\w+)/g;
const IMPORT_PATTERN = /^import .*\.(\w+)$/gm;

// Kotlin's default imports, the generated BuildConfig and a worker's Result.
const IMPLICIT_TYPES = [
  'Array',
  'Boolean',
  'BuildConfig',
  'ByteArray',
  'Double',
  'Float',
  'Int',
  'List',
  'Long',
  'Result',
  'Set',
  'String',
  'System',
  'Unit',
];

const sourceFiles = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(
  file => file.endsWith('.kt')
);

function findNames(file, pattern) {
  const code = readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8').replace(
    COMMENT_OR_STRING_PATTERN,
    ''
  );
  return Array.from(code.matchAll(pattern), match => match[1]);
}

it.each(sourceFiles)('imports or declares every type in %s', file => {
  const visibleNames = new Set([
    ...IMPLICIT_TYPES,
    ...findNames(file, IMPORT_PATTERN),
    ...sourceFiles
      .filter(sibling => path.dirname(sibling) === path.dirname(file))
      .flatMap(sibling => findNames(sibling, DECLARATION_PATTERN)),
  ]);

  const unresolvedTypes = findNames(file, TYPE_REFERENCE_PATTERN).filter(
    name => !visibleNames.has(name)
  );

  expect(unresolvedTypes).toEqual([]);
});
