import { useAudioRecorder } from 'expo-audio';
import { useEffect, useRef } from 'react';
import { stopAudio } from '@/src/device/audio';
import { askForMicrophone, startListening, WAV_RECORDING, type Listening } from '@/src/device/microphone';
import { MANDARIN, speechRecogniser } from '@/src/device/speechRecogniser';
import { useAsync } from './useAsync';
import { useTurnState } from './useTurnState';

export type SpeakingStatus = 'checking' | 'denied' | 'unavailable' | 'ready' | 'listening' | 'recognising';

type Activity = 'listening' | 'recognising' | 'unavailable' | undefined;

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

export function useSpeaking(turnKey: string): Speaking {
  const recorder = useAudioRecorder(WAV_RECORDING);
  const [device, recheck] = useAsync(checkDevice);
  const [activity, setActivity] = useTurnState<Activity>(turnKey, undefined);
  const listening = useRef<Listening>(undefined);

  // What was said for one item must not be graded once the learner has skipped it or left.
  useEffect(
    () => () => {
      listening.current?.cancel();
      listening.current = undefined;
    },
    [turnKey],
  );

  return {
    status: activity ?? device ?? 'checking',
    checkAgain() {
      setActivity(undefined);
      recheck();
    },
    hold() {
      if (listening.current) return;
      stopAudio();
      listening.current = startListening(recorder);
      setActivity('listening');
    },
    async release() {
      const held = listening.current;
      if (!held || activity === 'recognising') return undefined;
      setActivity('recognising');
      const result = await held.finish();
      if (listening.current !== held) return undefined;
      listening.current = undefined;
      setActivity(result === 'unavailable' ? result : undefined);
      return result === 'unavailable' ? undefined : result.transcript;
    },
  };
}
