import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import templates from '../../assets/generated/handwriting.bin';
import type { ModelStore } from './modelStore.types';

const asset = (): Asset => Asset.fromModule(templates);
/** An installed app holds the asset; Expo Go gets it from the development server. */
const isRemote = (): boolean => /^https?:/.test(asset().uri);
const keptCopy = (): File => new File(Paths.document, `handwriting-${asset().hash}.bin`);

/** Even an installed app's own copy can fail to load, as when Android has no room to unpack it. */
let hasFailed = false;

async function fetchTemplates(): Promise<Uint8Array> {
  const { localUri, uri } = await asset().downloadAsync();
  const bytes = await new File(localUri ?? uri).bytes();
  if (isRemote()) keptCopy().write(bytes);
  return bytes;
}

export const modelStore: ModelStore = {
  isReady: async () => !hasFailed && (!isRemote() || keptCopy().exists),
  async read() {
    const bytes = await (keptCopy().exists ? keptCopy().bytes() : fetchTemplates());
    hasFailed = false;
    return bytes;
  },
  async discard() {
    hasFailed = true;
    if (keptCopy().exists) keptCopy().delete();
  },
};
