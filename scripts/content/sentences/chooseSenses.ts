import { canBe, contextAt, isMainly, NUMERALS, type Context } from './context';
import type { Lexicon } from './lexicon';
import type { Piece } from './segment';

/** Gives a sense id, or nothing to keep the first sense. */
type Rule = (context: Context) => string | false;

const COUNTED = new RegExp(`[${NUMERALS}几这那哪每半]$`);
const isCounted = ({ before, previous }: Context): boolean =>
  previous?.hanzi.length === 1 && COUNTED.test(before);
const startsClause = ({ previous }: Context): boolean => !previous?.sense;
const endsClause = ({ restOfClause }: Context): boolean => restOfClause.length === 0;
const followsVerb = ({ previous }: Context): boolean => isMainly(previous, 'v');

// These can be verbs, but 得 after them is "must": 可能得走了.
const NEVER_COMPLEMENTED = /(?:可能|一定|也许|恐怕|应该|还是|就是|可是|但是|是|总|非|都|还|就|也|必须)$/;
const PLACE_ENDING = /^(?:[上下里外中边面前后旁内]|.[边面]|哪.?|这.?|那.?|家|一起)$/;

function chooseDe(context: Context): string | false {
  const { previous, before, after } = context;
  if (/^[一二两三四五六七八九十]+分[。，]/.test(after)) return '得2';
  return (!canBe(previous, 'v', 'adj') || NEVER_COMPLEMENTED.test(before)) && '得3';
}

/** 在 marks an action in progress when a verb follows it with no place in between. */
function chooseZai(context: Context): string | false {
  const { next, previous, restOfClause, after } = context;
  if (followsVerb(context) && previous?.hanzi.length === 1 && previous.hanzi !== '是') return false;
  const [, second, third] = restOfClause;
  const isPlainVerb = next?.hanzi.length === 1 && next.sense?.pos.join() === 'v';
  if ((isPlainVerb && second?.hanzi !== '的') || second?.hanzi === '地' || /^[和跟].+[说聊谈打]/.test(after))
    return '在2';
  if (PLACE_ENDING.test(second?.hanzi ?? '') && !isMainly(next, 'prep')) return false;
  if (/^[上下](?:[个一午周]|星期)/.test(after) || second?.hanzi === '的' || third?.hanzi === '时')
    return false;
  return (isMainly(next, 'v', 'adv', 'prep') || (canBe(next, 'v') && !second)) && '在2';
}

/** 上 and 下 are verbs unless they follow a noun or mean "last" and "next". */
function chooseDirection(verb: string): Rule {
  return (context) => {
    const { previous, next, after, before } = context;
    if (/^(?:一?[个次周]|星期|礼拜|学期|世纪|半|一[站班位页步代])/.test(after) && !followsVerb(context))
      return false;
    if (/^一?个?(?:月|星期|周|礼拜|学期)/.test(after) || /[往向朝]$/.test(before) || isCounted(context))
      return false;
    if (
      /^(?:[车楼山船床]|飞机|火车|大学|中学|小学|厕所|.{0,2}[雨雪课](?!本))/.test(after) &&
      next?.hanzi !== '的'
    ) {
      return (!/[路街山地桌板]$/.test(before) || isMainly(previous, 'v')) && verb;
    }
    if (/[在从到].{1,8}$/.test(before) && canBe(previous, 'n')) return false;
    return (followsVerb(context) || !canBe(previous, 'n')) && verb;
  };
}

/** The choices that need parts of speech; those that only need nearby text are in sentence-corrections.tsv. */
const RULES: Record<string, Rule> = {
  得: chooseDe,
  在: chooseZai,
  上: chooseDirection('上2'),
  下: chooseDirection('下2'),
  地: (context) =>
    (endsClause(context) ||
      isCounted(context) ||
      !canBe(context.previous, 'adj', 'adv', 'phrase', 'v') ||
      /[扫拖种擦满]$/.test(context.before)) &&
    '地2',
  过: (context) =>
    canBe(context.previous, 'v', 'adj') &&
    !/(?:[要想能会在是没不好请]|怎么|一起|可以|喜欢|打算|准备|回家|希望)$/.test(context.before) &&
    !/^(?:马路|[河桥]|生日|春节|周末|得)/.test(context.after) &&
    '过2',
  过去: (context) =>
    (startsClause(context) ||
      /[在的比和跟记忆]$/.test(context.before) ||
      /^(?:的|[一二两三四五几十]+年|是|很)/.test(context.after)) &&
    '过去2',
  只: (context) =>
    (!isCounted(context) || /^(?:是|能|会|要|需)/.test(context.after)) &&
    !/[有了买养]$/.test(context.before) &&
    '只2',
  长: ({ after, before }) =>
    /^(?:得|[高胖满出着]|了(?![一两三]?[点些])[^。，])/.test(after) && !/[很太最真]$/.test(before) && '长2',
  种: (context) => !isCounted(context) && !/[各多某有]$/.test(context.before) && '种2',
  重: ({ next }) =>
    !(isMainly(next, 'v') && next?.hanzi.length === 1 && !/[有要是]/.test(next.hanzi)) && '重2',
  为: (context) =>
    (/以[^，。]{1,8}$/.test(context.before.replace(/可以|所以|以后|以前/g, '')) ||
      /[称分改变选视评定列转化较极最更广升译]$/.test(context.before) ||
      !context.restOfClause.slice(1).some((piece) => canBe(piece, 'v', 'adj'))) &&
    '为2',
  花: ({ after, before }) =>
    !(
      /^(?:[了掉光完]|不了|很多|太多|多少|多长|多久|钱|时间|[一二两三四五六七八九十几半])/.test(after) &&
      !/[朵束的些种盆]$/.test(before)
    ) && '花2',
  会: ({ before, after, restOfClause }) =>
    /(?:开[了个完过]?|[个次场的])$/.test(before) &&
    (/^[上后前]/.test(after) || /开.{0,4}$/.test(before) || restOfClause.length === 0) &&
    '会2',
  等: ({ before, next }) =>
    (/、[^，。]*$/.test(before) || (/[一二三]$/.test(before) && next?.hanzi === '奖')) && '等2',
  点: (context) =>
    !isCounted(context) &&
    !followsVerb(context) &&
    !canBe(context.previous, 'adj') &&
    /^(?:[了过的菜餐]|什么|一[个份杯碗下]|[两几]|外卖|这)/.test(context.after) &&
    '点2',
  面: ({ before }) => /(?:[吃碗煮肉汤炒]|[吃煮点][了的过]|碗.{1,3})$/.test(before) && '面2',
  站: (context) =>
    !isCounted(context) &&
    (/^(?:[在着起了住到得好稳]|一会|不[住稳起]|这|那)/.test(context.after) ||
      !isMainly(context.previous, 'n', 'v')) &&
    !/(?:地铁|火车|捷运|公交|公交车|公车|汽车|高铁|巴士|一|个|到)$/.test(context.before) &&
    '站2',
  省: (context) => /^(?:[钱电水力油了下点着]|时|不少|很多|一[点些])/.test(context.after) && '省2',
  可能: ({ before, next }) => /(?:[的种个]|没有?|有)$/.test(before) && !next?.sense && '可能2',
  啊: (context) => startsClause(context) && '啊2',
  喂: (context) =>
    endsClause(context) ? /^，(?:你好|您好|请问|是|[你您]是|[你您]找)/.test(context.after) && '喂3' : '喂2',
  该: (context) => startsClause(context) && isMainly(context.next, 'n') && '该2',
  钟: ({ before }) => /[点分秒刻]多?$/.test(before) && '钟2',
  数: ({ after, before }) =>
    (/^(?:一[下数遍]|[数了到不得着过]|钱|星星)/.test(after) || /数一?$/.test(before)) && '数2',
  所: (context) => !isCounted(context) && canBe(context.next, 'v') && '所2',
};

/** Gives each word the sense that its neighbours call for, from left to right. */
export function chooseSenses(pieces: readonly Piece[], lexicon: Lexicon): Piece[] {
  const chosen = [...pieces];
  chosen.forEach((piece, index) => {
    const rule = piece.isSettled ? undefined : RULES[piece.sense?.hanzi ?? ''];
    const id = rule?.(contextAt(chosen, index));
    if (!id) return;
    const sense = lexicon.byId.get(id);
    if (!sense) throw new Error(`A rule names the sense ${id}, which the glossary lacks`);
    chosen[index] = { ...piece, sense };
  });
  return chosen;
}
