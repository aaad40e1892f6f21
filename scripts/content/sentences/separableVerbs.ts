import { NUMERALS, textOf } from './context';
import type { Lexicon } from './lexicon';
import type { Piece } from './segment';

const SEPARABLE_VERBS = new Set(
  `帮忙 睡觉 洗澡 见面 生气 请假 放假 理发 散步 跑步 游泳 跳舞 聊天 结婚 离婚 生病 发烧 照相 排队 道歉 毕业 起床
   加班 出差 开会 上当 吃惊 握手 鼓掌 吵架 打架 打折 打针 签名 签字 报名 分手 受伤 堵车 操心 着急 搬家 留学 叹气
   上网 打工 请客 发言 鞠躬 熬夜 度假 休假 住院 考试 迷路 拜年 化妆 减肥 点头 摇头 跳槽 退休 打车 怀孕 挂号 冲澡 订婚 签约 吃亏 撒谎 说谎 辞职`.split(
    /\s+/,
  ),
);
const LONGEST_GAP = 7;
/** What may come between the halves: an aspect marker, a count or a length of time, an owner, a describing word. */
const GAP = new RegExp(
  `^(?:[了过完着好起不上成]{0,2})(?:[我你您他她]们?|什么)?(?:[${NUMERALS}几半多个次天年周场回会儿下晚点些张]|小时|分钟|钟头|星期|很久|很长时间)*(?:[大小好懒午长病早]|热水|冷水|很大|不少)?的?$`,
);

/** Gives both halves of a split verb (帮个忙, 请了三天假) the sense of the whole. */
export function joinSeparableVerbs(pieces: readonly Piece[], lexicon: Lexicon): Piece[] {
  const joined = [...pieces];
  pieces.forEach((verb, start) => {
    if (verb.hanzi.length > 1) return;
    for (let end = start + 2; end < Math.min(pieces.length, start + LONGEST_GAP); end++) {
      const hanzi = pieces[end]?.hanzi ?? '';
      const whole = verb.hanzi + hanzi.replace(/儿$/, '');
      if (!SEPARABLE_VERBS.has(whole) || !GAP.test(textOf(pieces.slice(start + 1, end)))) continue;
      const [sense] = lexicon.byHanzi.get(whole) ?? lexicon.byHanzi.get(`${whole}儿`) ?? [];
      if (!sense) continue;
      joined[start] = { hanzi: verb.hanzi, sense, isSettled: true };
      joined[end] = { hanzi, sense, isSettled: true };
      return;
    }
  });
  return joined;
}
