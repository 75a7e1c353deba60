// Input limits, enforced by the server and named in the clients' messages.

export const BYTES_PER_MB = 2 ** 20;
export const BYTES_PER_GB = 2 ** 30;

export const MAX_UPLOAD_FILE_BYTES = 25 * BYTES_PER_MB;
export const MAX_DECOMPRESSED_FIT_BYTES = 25 * BYTES_PER_MB;
export const MAX_DECOMPRESSED_XML_BYTES = 100 * BYTES_PER_MB;

export const MAX_ARCHIVE_BYTES = 10 * BYTES_PER_GB;
export const MAX_ARCHIVE_ENTRY_COUNT = 100_000;
export const MAX_DECOMPRESSED_ARCHIVE_BYTES = 50 * BYTES_PER_GB;

export const MAX_RIDE_POINT_COUNT = 500_000;
export const MAX_RIDE_JSON_BYTES = 64 * BYTES_PER_MB;
export const MAX_RIDE_PAGE_SIZE = 200;
export const MAX_TITLE_LENGTH = 80;

export const MAX_ROUTE_POINT_COUNT = 200_000;
export const MAX_ROUTE_LENGTH_M = 10_000_000;

export const MIN_GOAL_SQUARE = 1;
export const MAX_GOAL_SQUARE = 200;
export const DEFAULT_GOAL_SQUARE = 10;

export const MAX_FEEDBACK_TEXT_LENGTH = 2000;
export const MAX_FEEDBACK_LOG_LENGTH = 50_000;

export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;
export const SIGN_IN_RATE_WINDOW_MINUTES = 15;
export const MAX_SIGN_IN_LINKS_PER_EMAIL = 5;
export const MAX_SIGN_IN_LINKS_PER_IP = 60;
