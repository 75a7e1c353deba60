// Stores problem reports and ideas. A background job mails them to the
// operator, so that a mail outage neither fails the request nor loses the mail.

import type { FeedbackRequest } from '@quadrello/shared';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../context';
import { runTransaction } from '../db/client';
import { feedback } from '../db/schema/feedback';
import { users } from '../db/schema/users';
import { enqueueJob } from './jobQueue';
import { consumeRateLimit } from './rateLimits';

export const MAIL_FEEDBACK_TASK = 'mailFeedback';

const mailPayloadSchema = z.object({ feedbackId: z.uuid() });

/** Returns the id of the stored feedback. */
export async function submitFeedback(
  { database, config }: AppContext,
  userId: string,
  request: FeedbackRequest
): Promise<string> {
  await consumeRateLimit(database, 'feedbackPerUser', userId);
  return runTransaction(database, async transaction => {
    const [{ feedbackId }] = await transaction
      .insert(feedback)
      .values({ ...request, userId })
      .returning({ feedbackId: feedback.id });
    if (config.operatorEmail) {
      await enqueueJob(transaction, MAIL_FEEDBACK_TASK, { feedbackId });
    }
    return feedbackId;
  });
}

/** Does nothing when the account has been deleted in the meantime. */
export async function mailFeedback(
  { database, mailer, config }: AppContext,
  payload: unknown
): Promise<void> {
  const { feedbackId } = mailPayloadSchema.parse(payload);
  const [row] = await database
    .select({ feedback, senderEmail: users.email })
    .from(feedback)
    .innerJoin(users, eq(users.id, feedback.userId))
    .where(eq(feedback.id, feedbackId));
  if (!row || !config.operatorEmail) {
    return;
  }
  const { kind, text, log } = row.feedback;
  await mailer.sendMail({
    to: config.operatorEmail,
    replyTo: row.senderEmail,
    subject: `Quadrello ${kind} ${feedbackId}`,
    text,
    attachments: log ? [{ filename: 'log.txt', content: log }] : [],
  });
}
