import { markReading } from '../pinyin/syllable';
import type { Region, Token, Wording } from './sentence';

export function readingIn(token: Token, region: Region): string {
  return (region === 'taiwan' && token.taiwanPinyin) || token.pinyin;
}

/** Marked pinyin, a space between words, without the punctuation. */
export function pinyinOf(wording: Wording, region: Region): string {
  return wording
    .filter(({ pinyin }) => pinyin)
    .map((token) => markReading(readingIn(token, region)))
    .join(' ');
}
