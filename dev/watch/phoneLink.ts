// The watch stand-in's end of the link to the phone.

import {
  encodeApiSegments,
  MAX_WATCH_MESSAGE_SAMPLE_COUNT,
  watchReplySchema,
  type TrackSegment,
  type WatchReply,
  type WatchRequest,
} from '@quadrello/shared';
import type { FakeWatchConnection } from '../standIns/watchConnection';

type RequestType = WatchRequest['type'];
type RequestOf<Type> = { type: Type } & Omit<
  Extract<WatchRequest, { type: Type }>,
  'requestId'
>;
export type ReplyOf<Type> = Extract<WatchReply, { type: Type }>;

export class PhoneLink {
  isInRange = true;

  constructor(private readonly connection: FakeWatchConnection) {}

  /** Rejects when the phone replies with an error. */
  async sendRequest<Type extends RequestType>(
    request: RequestOf<Type>
  ): Promise<ReplyOf<Type>> {
    const requestJson = JSON.stringify({
      ...request,
      requestId: crypto.randomUUID(),
    });
    const reply = watchReplySchema.parse(
      JSON.parse(await this.connection.sendRequest(requestJson))
    );
    if (reply.type === 'error') {
      throw new Error(`The phone replied with code ${reply.code}`);
    }
    return reply as ReplyOf<Type>;
  }

  async sendWorkout(
    userId: string,
    jointId: string,
    segments: TrackSegment[]
  ): Promise<void> {
    const chunks = [];
    for (const [segmentIndex, points] of encodeApiSegments(
      segments
    ).entries()) {
      while (points.length > 0) {
        chunks.push({
          segmentIndex,
          points: points.splice(0, MAX_WATCH_MESSAGE_SAMPLE_COUNT),
        });
      }
    }
    for (const [chunkIndex, chunk] of chunks.entries()) {
      const { isComplete } = await this.sendRequest({
        type: 'workoutChunk',
        userId,
        jointId,
        chunkIndex,
        chunkCount: chunks.length,
        ...chunk,
      });
      if (isComplete) {
        return;
      }
    }
  }
}
