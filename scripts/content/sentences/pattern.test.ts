import { expandPattern } from './pattern';

describe('expandPattern', () => {
  it.each([
    ['你在(哪儿|哪里)？', ['你在哪儿？', '你在哪里？']],
    ['我[的]妈妈', ['我妈妈', '我的妈妈']],
    ['我(的|)朋友', ['我的朋友', '我朋友']],
    ['{我+明天}去', ['我明天去', '明天我去']],
    ['[很|真]好', ['好', '很好', '真好']],
    ['{(我|你)+今天}来', ['我今天来', '你今天来', '今天我来', '今天你来']],
    ['我高。 / 他矮。 / 我高。', ['我高。', '他矮。']],
  ])('expands %s with the model answer first', (pattern, wordings) => {
    expect(expandPattern(pattern, 'a.tsv:2')).toEqual(wordings);
  });

  it.each(['(我|你', '我)', '[我)', '{我|你}', '(我+你)'])(
    'names the line of the broken pattern %s',
    (pattern) => {
      expect(() => expandPattern(pattern, 'a.tsv:7')).toThrow(/^a\.tsv:7: the brackets/);
    },
  );

  it('refuses a line with too many wordings', () => {
    expect(() => expandPattern('(我|你)'.repeat(9), 'a.tsv:7')).toThrow('512 wordings');
  });
});
