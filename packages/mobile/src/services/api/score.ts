// Calls of /score and /progress.

import type { Progress, Score } from '@quadrello/shared';
import type { HttpClient } from './httpClient';

export function fetchScore(http: HttpClient, timeZone: string): Promise<Score> {
  return http.requestJson('GET', '/score', { query: { timeZone } });
}

export function fetchProgress(
  http: HttpClient,
  timeZone: string
): Promise<Progress> {
  return http.requestJson('GET', '/progress', { query: { timeZone } });
}
