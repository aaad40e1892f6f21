import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot, type Root } from 'react-dom/client';

/** A browser compiles code when it first runs, and better after it has run some more. */
export const DRAWINGS_TO_WARM_UP = 24;

let stage: Root | undefined;

/** Draws the scene outside the document, where nothing can see or read it, and throws it away. */
export function drawOffstage(scene: ReactNode): void {
  stage ??= createRoot(document.createElement('div'));
  for (const each of [scene, null]) flushSync(() => stage?.render(each));
}
