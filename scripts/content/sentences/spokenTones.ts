import { withYiBuChanges } from '../../../src/pinyin/toneChange';
import { canBe, contextAt, isMainly, NUMERALS, type Context } from './context';
import type { Piece } from './segment';

const ORDINAL_BEFORE = new RegExp(`(?:[第初零十〇点]|分之|[${NUMERALS}][百千万])$`);
const WEEKDAY = /(?:星期|礼拜|周)一(?![次两共般天回])/;
const ORDINAL_AFTER = /^(?:[零〇一二三四五六七八九十月号楼]|年级|等奖|加|比[零一二三四五]|[日班](?![三车]))/;
const POTENTIAL_RESULT =
  /^(?:懂|到|见|清|清楚|完|动|下|起|着|住|了|开|掉|惯|出|出来|出去|起来|过来|下去|进去|上|及|透)$/;
const NOT_AN_ACTION = /^(?:是|要|想|会|能|可以|说好|决定|打算|可能|应该)$/;

function toneOf(reading: string | undefined): string {
  return reading?.match(/\d/)?.[0] ?? '';
}

function toneOfYi({ before, after, previous, next }: Context, nextTone: string): string {
  if (!nextTone) return '1';
  // In 三千一百 the 一 multiplies, and changes as it does in 一百.
  if (/^[百千万亿]/.test(after) && !/[十第]$/.test(before)) return nextTone === '4' ? '2' : '4';
  const isDecimalOrTime =
    !before.endsWith('点') || (new RegExp(`[${NUMERALS}]点$`).test(before) && !after.startsWith('刻'));
  if ((ORDINAL_BEFORE.test(before) && isDecimalOrTime) || ORDINAL_AFTER.test(after)) return '1';
  if (WEEKDAY.test(`${before.slice(-2)}一${after.charAt(0)}`)) return '1';
  if (/月$/.test(before) && /^[日号]/.test(after)) return '1';
  if (previous?.hanzi === next?.hanzi && isMainly(previous, 'v') && !before.endsWith(`一${previous?.hanzi}`))
    return '5';
  return nextTone === '4' || nextTone === '5' ? '2' : '4';
}

function toneOfBu({ previous, next, before }: Context, nextTone: string): string {
  const asksBothWays =
    previous?.sense && next?.hanzi.startsWith(previous.hanzi) && !before.endsWith(`不${previous.hanzi}`);
  const isPotential =
    isMainly(previous, 'v') &&
    !NOT_AN_ACTION.test(previous?.hanzi ?? '') &&
    POTENTIAL_RESULT.test(next?.hanzi ?? '');
  if (asksBothWays || isPotential) return '5';
  return nextTone === '4' ? '2' : '4';
}

/** The words' dictionary readings as a sentence says them: 一 and 不 change, and a doubled verb lightens. */
export function withSpokenTones(pieces: readonly Piece[], readings: readonly string[]): string[] {
  return pieces.map((piece, index) => {
    const { hanzi } = piece;
    const reading = readings[index] ?? '';
    const nextTone = toneOf(readings[index + 1]);
    if (hanzi === '一') return `yi${toneOfYi(contextAt(pieces, index), nextTone)}`;
    if (hanzi === '不') return `bu${toneOfBu(contextAt(pieces, index), nextTone)}`;
    const previous = pieces[index - 1];
    if (hanzi.length === 1 && previous?.hanzi === hanzi && previous.sense === piece.sense) {
      if (isMainly(piece, 'v') && !canBe(piece, 'prep') && !NOT_AN_ACTION.test(hanzi))
        return reading.replace(/\d/, '5');
    }
    if (!/[一不]/.test(hanzi)) return reading;
    const spoken = withYiBuChanges(hanzi, reading);
    return hanzi.endsWith('不') && nextTone === '4' ? spoken.replace(/bu4$/, 'bu2') : spoken;
  });
}
