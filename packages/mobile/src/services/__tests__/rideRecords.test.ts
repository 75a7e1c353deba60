import fc from 'fast-check';
import { ROW_TRACK } from '../../__tests__/support/tracks';
import { parseRideFile, serializeRideRecord } from '../storage/rideRecords';

const LINES = ROW_TRACK.map(point =>
  serializeRideRecord({ type: 'point', point })
);
const FILE_TEXT = LINES.join('');
const truncatedText = fc
  .nat(FILE_TEXT.length)
  .map(length => FILE_TEXT.slice(0, length));

it('reads every complete point of a file truncated at any byte', () => {
  fc.assert(
    fc.property(truncatedText, text => {
      const expectedPoints = ROW_TRACK.filter((_point, index) =>
        text.includes(LINES[index])
      );
      expect(parseRideFile('id', text).segments.flat()).toEqual(expectedPoints);
    }),
    { seed: 14 }
  );
});

it('reads each point once when a partial write was retried', () => {
  fc.assert(
    fc.property(truncatedText, text => {
      expect(parseRideFile('id', text + FILE_TEXT).segments).toEqual([
        ROW_TRACK,
      ]);
    }),
    { seed: 14 }
  );
});
