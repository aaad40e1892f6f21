import { setAudioModeAsync } from 'expo-audio';

/** Every change of mode must repeat playsInSilentMode, or iOS goes mute on the silent switch. */
export function setAudioMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}
