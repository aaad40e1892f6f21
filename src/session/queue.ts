import { createShuffle } from 'fast-shuffle';

export function shuffled<Item>(items: readonly Item[], seed: number): Item[] {
  return createShuffle(seed % 2 ** 31)([...items]);
}

export interface QueueRequest {
  /** What the source and the filter leave, in list order. */
  available: readonly string[];
  /** The whole list, in which the last seen item still has a place when the filter drops it. */
  listOrder: readonly string[];
  lastSeen: string | undefined;
  count: number;
  random: boolean;
  seed: number;
}

/** Shuffles, or keeps list order starting after the last seen item and wrapping round. */
export function buildQueue({ available, listOrder, lastSeen, count, random, seed }: QueueRequest): string[] {
  if (random) return shuffled(available, seed).slice(0, count);
  const seen = new Set(listOrder.slice(0, listOrder.indexOf(lastSeen ?? '') + 1));
  return [...available.filter((id) => !seen.has(id)), ...available.filter((id) => seen.has(id))].slice(
    0,
    count,
  );
}
