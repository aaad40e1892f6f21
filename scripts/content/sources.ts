import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { CACHE, ROOT } from './paths';

export interface PinnedSource {
  folder: string;
  url: string;
  commit: string;
  /** Sparse-checkout patterns. */
  paths: string[];
}

export const PINNED_SOURCES: readonly PinnedSource[] = [
  {
    folder: 'hsk-syllabus-vocabulary-parser',
    url: 'https://github.com/Punpuf/hsk-syllabus-vocabulary-parser.git',
    commit: '2adf7c9885a17077966922b89de7ce655d7d82a0',
    paths: ['/hsk_word_list.tsv', '/LICENSE'],
  },
  {
    folder: 'tocfl',
    url: 'https://github.com/ivankra/tocfl.git',
    commit: '1fb4a6ba132bacba4742cfdfeb13e12d0730e4ea',
    paths: ['/expanded/tocfl-202307.csv'],
  },
  {
    folder: 'audio-cmn',
    url: 'https://github.com/hugolpz/audio-cmn.git',
    commit: 'ff9ed3d0c631195bd2c06f39450f3264c7124040',
    paths: ['/24k-abr/hsk/', '/24k-abr/syllabs/'],
  },
  {
    folder: 'hsk-sentences-audio',
    url: 'https://github.com/no7z/hsk-sentences-audio.git',
    commit: '857dfbab91027ebd97df01260e91b817cb6b4854',
    paths: ['/data/sentences/', '/dist/audio/hsk?-????.mp3', '/ATTRIBUTION.md'],
  },
];

export const HSK_LIST = 'hsk-syllabus-vocabulary-parser/hsk_word_list.tsv';
export const TOCFL_LIST = 'tocfl/expanded/tocfl-202307.csv';

const LISTING_TIMEOUT_MS = 30_000;

/** Gets one commit's wanted files, and nothing else of the repository. The folder appears only when whole. */
export function fetchSource({ folder, url, commit, paths }: PinnedSource, into: string): void {
  const partial = path.join(into, `${folder}.partial`);
  rmSync(partial, { recursive: true, force: true });
  mkdirSync(partial, { recursive: true });
  const git = (args: string[], timeout?: number): void =>
    void execFileSync('git', ['-c', 'core.autocrlf=false', ...args], {
      cwd: partial,
      timeout,
      stdio: 'pipe',
      env: { ...process.env, GIT_TERMINAL_PROMPT: '0' },
    });
  git(['init', '--quiet']);
  git(['remote', 'add', 'origin', url]);
  git(['sparse-checkout', 'set', '--no-cone', ...paths]);
  git(['fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', commit], LISTING_TIMEOUT_MS);
  git(['checkout', '--quiet', commit]);
  rmSync(path.join(partial, '.git'), { recursive: true });
  renameSync(partial, path.join(into, folder));
}

/** The folder that holds the four sources, fetching them if need be; undefined where they cannot be had. */
export function locateSources(): string | undefined {
  const chosen = process.env.CONTENT_SOURCES;
  const local = chosen ? path.resolve(chosen) : path.join(ROOT, '../shared/sources');
  if (existsSync(local)) return local;
  if (chosen) console.warn(`CONTENT_SOURCES names ${local}, which does not exist.`);

  const fetched = path.join(CACHE, 'sources');
  for (const source of PINNED_SOURCES.filter(({ folder }) => !existsSync(path.join(fetched, folder)))) {
    console.log(`Fetching ${source.url}`);
    try {
      fetchSource(source, fetched);
    } catch (error) {
      console.warn((error as Error).message.trim());
      return undefined;
    }
  }
  return fetched;
}
