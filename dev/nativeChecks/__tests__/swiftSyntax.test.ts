// Every Swift file of the phone, watch and widget targets is valid syntax.

import { expect, it } from 'vitest';
import { findIosFiles, readIosFile } from '../iosFiles';
import { findSyntaxErrorLines } from '../swiftSyntax';

it('reports the line of a syntax error', () => {
  expect(findSyntaxErrorLines('let a = 1\nlet b = max(a, 2\n')).toEqual([2]);
});

it.each(findIosFiles(/\.swift$/))('parses %s', filePath => {
  expect(findSyntaxErrorLines(readIosFile(filePath))).toEqual([]);
});
