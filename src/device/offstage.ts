import type { ReactNode } from 'react';

/** Hermes runs precompiled bytecode, which gets no faster with use. */
export const DRAWINGS_TO_WARM_UP = 0;

export function drawOffstage(_scene: ReactNode): void {}
