// Checks the uploads and phone requests on stdin, which the Kotlin watch logic
// produced, against the schemas of the server and the phone.

import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { rideUploadSchema, watchRequestSchema } from '@quadrello/shared';

const messages = (await json(process.stdin)) as Record<string, unknown>;
const uploads = rideUploadSchema.array().nonempty().parse(messages.uploads);
const requests = watchRequestSchema.array().parse(messages.requests);

// Parsing drops unknown keys, so a misnamed optional field shows as a difference.
assert.deepEqual({ uploads, requests }, messages);
assert.deepEqual(
  new Set(requests.map(request => request.type)),
  new Set(watchRequestSchema.options.map(option => option.shape.type.value))
);
console.log(
  `${uploads.length} uploads and ${requests.length} requests pass the schemas`
);
