import { useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { stopAudio } from '@/src/device/audio';
import {
  askForMicrophone,
  startListening,
  WAV_RECORDING,
  type FinishListening,
} from '@/src/device/microphone';
import { MANDARIN, speechRecogniser } from '@/src/device/speechRecogniser';
import { useAsync } from './useAsync';

export type SpeakingStatus = 'checking' | 'denied' | 'unavailable' | 'ready' | 'listening' | 'recognising';

export interface Speaking {
  status: SpeakingStatus;
  checkAgain(): void;
  hold(): void;
  /** Gives the transcript, or undefined where there is none to grade. */
  release(): Promise<string | undefined>;
}

async function checkDevice(): Promise<'denied' | 'unavailable' | 'ready'> {
  if (!(await askForMicrophone().catch(() => false))) return 'denied';
  return (await speechRecogniser.isAvailable(MANDARIN)) ? 'ready' : 'unavailable';
}

export function useSpeaking(): Speaking {
  const recorder = useAudioRecorder(WAV_RECORDING);
  const [device, recheck] = useAsync(checkDevice);
  const [activity, setActivity] = useState<'listening' | 'recognising' | 'unavailable'>();
  const finish = useRef<FinishListening>(undefined);

  useEffect(() => () => void finish.current?.('discard').catch(() => undefined), []);

  return {
    status: activity ?? device ?? 'checking',
    checkAgain() {
      setActivity(undefined);
      recheck();
    },
    hold() {
      if (finish.current || activity) return;
      stopAudio();
      finish.current = startListening(recorder);
      setActivity('listening');
    },
    async release() {
      const finishing = finish.current?.('recognise');
      finish.current = undefined;
      if (!finishing) return undefined;
      setActivity('recognising');
      const result = await finishing.catch(() => ({ transcript: '' }));
      setActivity(result === 'unavailable' ? result : undefined);
      return result === 'unavailable' ? undefined : result.transcript;
    },
  };
}
