// Schema of /feedback.

import { z } from 'zod';
import { createTextSchema } from './fields';
import { MAX_FEEDBACK_LOG_LENGTH, MAX_FEEDBACK_TEXT_LENGTH } from './limits';

export const FEEDBACK_KINDS = ['problem', 'idea'] as const;
export type FeedbackKind = (typeof FEEDBACK_KINDS)[number];

export const feedbackRequestSchema = z.object({
  kind: z.enum(FEEDBACK_KINDS),
  text: createTextSchema(MAX_FEEDBACK_TEXT_LENGTH).min(1),
  log: createTextSchema(MAX_FEEDBACK_LOG_LENGTH).optional(),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
