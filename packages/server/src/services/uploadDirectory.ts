// Uploaded files are kept per user, so that account deletion finds all of them.

import path from 'node:path';
import type { Config } from '../config/config';

export function getUserUploadDirectory(
  config: Pick<Config, 'uploadDirectory'>,
  userId: string
): string {
  return path.join(config.uploadDirectory, userId);
}
