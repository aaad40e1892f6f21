import NetInfo from '@react-native-community/netinfo';
import { createRecogniser, type HandwritingRecogniser } from '../handwriting/recogniser';
import { modelStore } from './modelStore';

// Left alone, NetInfo probes a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export type ModelResult = HandwritingRecogniser | 'offline' | 'failed';

/** Tries once to get the recogniser, fetching its templates if this is the first use. */
export async function loadRecogniser(): Promise<ModelResult> {
  try {
    if (!(await modelStore.isReady()) && (await NetInfo.refresh()).isConnected === false) return 'offline';
    return createRecogniser(await modelStore.read());
  } catch {
    await modelStore.discard().catch(() => undefined);
    return 'failed';
  }
}
