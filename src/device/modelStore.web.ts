import templates from '../../assets/generated/handwriting.bin';
import type { ModelStore } from './modelStore.types';

const address = String(templates);
let inMemory: Uint8Array | undefined;

/** Browsers offer the cache only over HTTPS and on localhost; elsewhere the copy lasts as long as the page. */
async function openCache(): Promise<Cache | undefined> {
  return 'caches' in globalThis ? caches.open('handwriting').catch(() => undefined) : undefined;
}

export const modelStore: ModelStore = {
  isReady: async () => Boolean(inMemory ?? (await (await openCache())?.match(address))),
  async read() {
    if (inMemory) return inMemory;
    const cache = await openCache();
    const response = (await cache?.match(address)) ?? (await fetch(address));
    if (!response.ok) throw new Error(`The handwriting model answered ${response.status}`);
    const body = await response.arrayBuffer();
    await cache?.put(address, new Response(body)).catch(() => undefined);
    return (inMemory = new Uint8Array(body));
  },
  async discard() {
    inMemory = undefined;
    await (await openCache())?.delete(address);
  },
};
