import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import templates from '../../assets/generated/handwriting.bin';
import type { ModelStore } from './modelStore.types';

const asset = (): Asset => Asset.fromModule(templates);
/** An installed app holds the asset; Expo Go gets it from the development server. */
const isRemote = (): boolean => /^https?:/.test(asset().uri);
const keptCopy = (): File => new File(Paths.document, `handwriting-${asset().hash}.bin`);

export const modelStore: ModelStore = {
  isReady: async () => !isRemote() || keptCopy().exists,
  async read() {
    if (keptCopy().exists) return keptCopy().bytes();
    const { localUri, uri } = await asset().downloadAsync();
    const bytes = await new File(localUri ?? uri).bytes();
    if (isRemote()) keptCopy().write(bytes);
    return bytes;
  },
  async discard() {
    if (keptCopy().exists) keptCopy().delete();
  },
};
