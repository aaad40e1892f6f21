import type { ReviewOptions } from '../composition/review';
import type { Script } from '../pinyin/word';
import { regionOf } from './course';
import type { Session } from './session';

export function reviewOptionsOf(
  { setup, list }: Pick<Session, 'setup' | 'list'>,
  script: Script,
): ReviewOptions {
  return { task: setup.task === 'write' ? 'write' : 'listen', script, region: regionOf(list) };
}
