// Tests of the parser threads' entry for a server that runs from source.

import * as serverWorker from '@quadrello/server/src/parserWorker';
import { expect, it } from 'vitest';
import * as devWorker from '../parserWorker.js';

it("exports every function of the server's parser worker", () => {
  expect(Object.keys(devWorker).sort()).toEqual(
    Object.keys(serverWorker).sort()
  );
});
