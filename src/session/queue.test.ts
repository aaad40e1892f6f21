import { buildQueue, type QueueRequest } from './queue';

const LIST = [...'abcdefgh'];

function queue(request: Partial<QueueRequest>): string {
  const defaults = {
    available: LIST,
    listOrder: LIST,
    lastSeen: undefined,
    count: 4,
    random: false,
    seed: 1,
  };
  return buildQueue({ ...defaults, ...request }).join('');
}

describe('buildQueue', () => {
  it.each<[string, Partial<QueueRequest>, string]>([
    ['starts at the top of a new list', {}, 'abcd'],
    ['continues after the last seen item', { lastSeen: 'b' }, 'cdef'],
    ['wraps round', { lastSeen: 'f' }, 'ghab'],
    ['starts again after the final item', { lastSeen: 'h' }, 'abcd'],
    ['starts at the top when the last seen item left the list', { lastSeen: 'z' }, 'abcd'],
    ['keeps its place when the filter drops that item', { available: [...'aceg'], lastSeen: 'd' }, 'egac'],
    ['repeats nothing to fill a long session', { count: 20, lastSeen: 'c' }, 'defghabc'],
    ['is empty when nothing is available', { available: [] }, ''],
    ['shuffles nothing into nothing', { available: [], random: true }, ''],
  ])('%s', (_, request, expected) => {
    expect(queue(request)).toBe(expected);
  });

  it.each([0, 1, 12345, 2 ** 31 - 1])('shuffles every item in once, repeatably, with seed %i', (seed) => {
    const request = { random: true, count: 20, seed };
    expect([...queue(request)].sort()).toEqual(LIST);
    expect(queue(request)).toBe(queue(request));
  });

  it('draws a short random session from the whole list', () => {
    const drawn = Array.from({ length: 100 }, (_, seed) => queue({ random: true, count: 1, seed }));
    expect([...new Set(drawn)].sort()).toEqual(LIST);
  });
});
