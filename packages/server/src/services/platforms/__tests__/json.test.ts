// Parsing of the platforms' JSON.

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { externalIdSchema, parseJson } from '../json';

const schema = z.object({ id: externalIdSchema });

it('keeps every digit of a 64-bit id', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: 0n, max: 2n ** 64n - 1n }), id => {
      expect(parseJson(Buffer.from(`{"id":${id}}`), schema)).toEqual({
        id: String(id),
      });
    })
  );
});

it('reads a coordinate with more digits than a double holds as a number', () => {
  const body = Buffer.from('41.87811360000000000001');

  expect(parseJson(body, z.number())).toBe(41.8781136);
});

it.each(['', '<html>', '{"id":1', '{}', '{"id":1.5}', '{"id":"../athlete"}'])(
  'rejects %j as malformed_response',
  text => {
    expect(() => parseJson(Buffer.from(text), schema)).toThrow(
      expect.objectContaining({ code: 'malformed_response' })
    );
  }
);
