import { ContentError } from '../table';

const MOST_WORDINGS = 400;
const MARKS = '()[]{}|+';

function joinEach(heads: readonly string[], tails: readonly string[]): string[] {
  return heads.flatMap((head) => tails.map((tail) => head + tail));
}

function inEveryOrder(parts: readonly string[][]): string[] {
  if (parts.length === 0) return [''];
  return parts.flatMap((part) => joinEach(part, inEveryOrder(parts.filter((other) => other !== part))));
}

/** Every wording of a pattern in the notation of content/STYLE.md, the model answer first. */
export function expandPattern(pattern: string, place: string): string[] {
  const rest = [...`(${pattern.split(' / ').join('|')})`];
  const fault = (): ContentError => new ContentError(`${place}: the brackets of ${pattern} do not match`);

  function readParts(separator: string, closer: string): string[][] {
    const parts = [readSequence()];
    for (let mark = rest.shift(); mark !== closer; mark = rest.shift()) {
      if (mark !== separator) throw fault();
      parts.push(readSequence());
    }
    return parts;
  }

  function readItem(character: string): string[] {
    if (character === '(') return readParts('|', ')').flat();
    if (character === '[') return ['', ...readParts('|', ']').flat()];
    if (character === '{') return inEveryOrder(readParts('+', '}'));
    return [character];
  }

  function readSequence(): string[] {
    let wordings = [''];
    while (rest[0] !== undefined && ('([{'.includes(rest[0]) || !MARKS.includes(rest[0]))) {
      wordings = joinEach(wordings, readItem(rest.shift() ?? ''));
    }
    return wordings;
  }

  const wordings = [...new Set(readSequence())];
  if (rest.length > 0) throw fault();
  if (wordings.length > MOST_WORDINGS) {
    throw new ContentError(`${place}: ${wordings.length} wordings are more than ${MOST_WORDINGS}`);
  }
  return wordings;
}
