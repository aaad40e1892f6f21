import path from 'node:path';
import type { Clips } from './audio/requests';
import { groupBy } from './table';

/** The source of a module that requires every clip, since Metro bundles only assets that are named in code. */
export function clipIndexSource(clips: Clips): string {
  const files = [...new Set([...clips.values()].map(({ audioFile }) => audioFile))].sort();
  const folders = [...groupBy(files, path.posix.dirname)].map(([folder, inside]) => {
    const entries = inside.map((file) => `'${path.posix.basename(file)}': require('./${file}'),`);
    return `'${folder}': () => ({\n${entries.join('\n')}\n}),`;
  });
  return `export default {\n${folders.join('\n')}\n};\n`;
}
