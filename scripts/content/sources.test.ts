import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { indexSenses } from './glossary';
import { readHskList } from './hskList';
import { fetchSource, type PinnedSource } from './sources';

let scratch: string;
beforeEach(() => {
  scratch = mkdtempSync(path.join(tmpdir(), 'sources-'));
});
afterEach(() => rmSync(scratch, { recursive: true, force: true }));

describe('fetchSource', () => {
  /** A local repository that has moved on since the pinned commit. */
  function createSource(): PinnedSource {
    const origin = path.join(scratch, 'origin');
    mkdirSync(origin);
    const settings = ['user.name=Test', 'user.email=test@example.com', 'commit.gpgsign=false'].flatMap(
      (each) => ['-c', each],
    );
    const git = (...args: string[]): string =>
      execFileSync('git', [...settings, ...args], { cwd: origin, encoding: 'utf8', stdio: 'pipe' }).trim();
    const commitFiles = (text: string): string => {
      for (const name of ['wanted.tsv', 'other.txt']) writeFileSync(path.join(origin, name), text);
      git('add', '.');
      git('commit', '-m', text);
      return git('rev-parse', 'HEAD');
    };
    git('init');
    git('config', 'uploadpack.allowFilter', 'true');
    const commit = commitFiles('pinned');
    commitFiles('later');
    return { folder: 'list', url: pathToFileURL(origin).href, commit, paths: ['/wanted.tsv'] };
  }

  it('gets only the wanted files, as of the pinned commit', () => {
    const into = path.join(scratch, 'fetched');
    fetchSource(createSource(), into);
    expect(readdirSync(into)).toEqual(['list']);
    expect(readdirSync(path.join(into, 'list'))).toEqual(['wanted.tsv']);
    expect(readFileSync(path.join(into, 'list/wanted.tsv'), 'utf8')).toBe('pinned');
  });

  it('leaves no folder when the commit is missing, and can try again', () => {
    const source = createSource();
    expect(() => fetchSource({ ...source, commit: '1'.repeat(40) }, scratch)).toThrow();
    expect(existsSync(path.join(scratch, 'list'))).toBe(false);
    fetchSource(source, scratch);
    expect(readdirSync(path.join(scratch, 'list'))).toEqual(['wanted.tsv']);
  });
});

describe('readHskList', () => {
  const glossary = indexSenses([
    {
      id: '茶',
      hanzi: '茶',
      traditional: '茶',
      readings: ['cha2'],
      taiwanReadings: [],
      pos: ['n'],
      meaning: 'tea',
    },
  ]);

  function writeList(...rows: string[]): string {
    const file = path.join(scratch, 'list.tsv');
    const header = 'word_index level word pinyin pinyin_numbered pinyin_cc-cedict';
    writeFileSync(file, [header, '1 1 茶 chá cha2 cha2', ...rows].join('\n').replace(/ /g, '\t'));
    return file;
  }

  it('ties a row to its glossary entry', () => {
    expect(readHskList(writeList(), glossary)).toMatchObject([
      { level: 1, sense: { id: '茶' }, readings: expect.arrayContaining(['cha2']) },
    ]);
  });

  it.each([
    ['a word with no glossary entry', '2 1 水 shuǐ shui3 shui3', '水 (shuǐ) has no entry'],
    ['a bad level', '2 x 茶 chá cha2 cha2', 'bad level'],
    ['pinyin without a tone number', '2 1 茶 chá cha cha2', '"cha" is not numbered pinyin'],
    ['tones that disagree', '2 1 茶 chā cha2 cha2', '"chā" and "cha2" disagree'],
    ['missing columns', '2 1 茶', 'Invalid Record Length'],
  ])('names the file and line of %s', (_, row, fault) => {
    const file = writeList(row);
    expect(() => readHskList(file, glossary)).toThrow(`${file}:3: ${fault}`);
  });
});
