import { expect, it } from 'vitest';
import { buildPosition } from '../../__tests__/builders';
import { simplifyLine } from '../simplify';

it('keeps only the ends of a straight line', () => {
  const line = [0, 100, 200].map(eastM => buildPosition(eastM));
  expect(simplifyLine(line, 1)).toEqual([line[0], line[2]]);
});

it('keeps every corner of a long zigzag without overflowing the stack', () => {
  const line = Array.from({ length: 20_000 }, (_, index) =>
    buildPosition(index * 10, (index % 2 ? 1 : -1) * (50 + index))
  );
  expect(simplifyLine(line, 1)).toHaveLength(line.length);
});
