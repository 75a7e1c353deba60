// Call of /feedback.

import type { FeedbackRequest } from '@quadrello/shared';
import type { HttpClient } from './httpClient';

export async function createFeedback(
  http: HttpClient,
  body: FeedbackRequest
): Promise<void> {
  await http.sendRequest('POST', '/feedback', { body });
}
