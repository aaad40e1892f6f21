import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const CONTENT = path.join(ROOT, 'content');
export const GENERATED = path.join(ROOT, 'assets/generated');
/** Fetched sources and reusable build products; ignored by git. */
export const CACHE = path.join(ROOT, '.cache');
