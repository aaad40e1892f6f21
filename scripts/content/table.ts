import { readFileSync } from 'node:fs';
import { parse, type Info } from 'csv-parse/sync';
import * as v from 'valibot';

/** A fault in the content, as opposed to one in the build: shown without a stack trace. */
export class ContentError extends Error {}

/** `place` is "file:line". */
export type Row<Fields> = Fields & { place: string };

function readRecords(file: string): { record: unknown; info: Info }[] {
  try {
    const dialect = file.endsWith('.tsv') ? { delimiter: '\t', quote: false } : {};
    return parse(readFileSync(file), {
      ...dialect,
      bom: true,
      columns: true,
      info: true,
      skip_empty_lines: true,
    });
  } catch (error) {
    const { lines, message } = error as Error & { lines?: number };
    throw new ContentError(`${file}${lines ? `:${lines}` : ''}: ${message}`);
  }
}

export function checkRow<Fields>(
  schema: v.GenericSchema<unknown, Fields>,
  record: unknown,
  place: string,
): Row<Fields> {
  const result = v.safeParse(schema, record);
  if (result.success) return { ...result.output, place };
  const [issue] = result.issues;
  throw new ContentError(`${place}: bad ${v.getDotPath(issue) ?? 'row'}: ${issue.message}`);
}

/** Reads a .csv or .tsv file with a header row. A row that breaks the schema stops the build with its line. */
export function readTable<Fields>(file: string, schema: v.GenericSchema<unknown, Fields>): Row<Fields>[] {
  return readRecords(file).map(({ record, info }) => checkRow(schema, record, `${file}:${info.lines}`));
}

export function matching(pattern: RegExp): v.GenericSchema<string> {
  return v.pipe(v.string(), v.regex(pattern));
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}
