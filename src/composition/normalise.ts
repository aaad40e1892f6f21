const IGNORED = /[\p{P}\p{S}\p{Z}\p{C}\p{M}\u3164]/u;
// A decimal point and a per cent sign belong to their number; every other sign is ignored.
const KEPT_OR_IGNORED = new RegExp(`\\d[.。](?=\\d)|\\d%|${IGNORED.source}`, 'gu');
const INVISIBLE = /[\p{Cf}\ufe00-\ufe0f]/gu;

/** Width, letter case and invisible characters folded away; punctuation is still there. */
export function fold(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(INVISIBLE, '');
}

/** The code points that are compared. */
export function normalise(text: string): string[] {
  return [
    ...fold(text).replace(KEPT_OR_IGNORED, (match) => (/^\d/.test(match) ? match.replace('。', '.') : '')),
  ];
}
