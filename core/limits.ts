const MEGABYTE = 1024 * 1024;

export const MAX_CHANGES_PER_REQUEST = 500;
export const MAX_REQUEST_BYTES = 5 * MEGABYTE;
export const MAX_FILE_BYTES = 25 * MEGABYTE;

/** Bounds of `pageBytes` in `GET /sync`: the approximate uncompressed size of a page's values. */
export const MIN_PAGE_BYTES = 2 * 1024;
export const DEFAULT_PAGE_BYTES = 256 * 1024;
export const MAX_PAGE_BYTES = MEGABYTE;
