import NetInfo from '@react-native-community/netinfo';
import { createRecogniser, type HandwritingRecogniser } from '../handwriting/recogniser';
import { modelStore } from './modelStore';

// Left alone, NetInfo probes a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export type ModelResult = HandwritingRecogniser | 'offline' | 'failed';

/**
 * Tries once to get the recogniser, fetching its templates if this is the first use. It tries even with no
 * connection, since they may come from the app's own files or from a server on this computer.
 */
export async function loadRecogniser(): Promise<ModelResult> {
  try {
    return createRecogniser(await modelStore.read());
  } catch {
    await modelStore.discard().catch(() => undefined);
    const connection = await NetInfo.refresh().catch(() => undefined);
    return connection?.isConnected === false ? 'offline' : 'failed';
  }
}
