import {
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { setAudioMode } from './audioMode';
import { LIVE, MANDARIN, speechRecogniser, type Recognition } from './speechRecogniser';

export const WAV_RECORDING: RecordingOptions = {
  extension: '.wav',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 256_000,
  ios: { outputFormat: IOSOutputFormat.LINEARPCM, audioQuality: AudioQuality.HIGH, linearPCMBitDepth: 16 },
  android: { outputFormat: 'default', audioEncoder: 'default' },
  web: {},
};

export async function askForMicrophone(): Promise<boolean> {
  return (await requestRecordingPermissionsAsync()).granted;
}

/** Ends the listening. Whatever was recorded is deleted before it resolves. */
export type FinishListening = (wanted: 'recognise' | 'discard') => Promise<Recognition>;

const NOTHING: Recognition = { transcript: '' };

function listenLive(): FinishListening {
  const result = speechRecogniser.recognise(LIVE, MANDARIN);
  return (wanted) => {
    if (wanted === 'recognise') speechRecogniser.stop();
    else speechRecogniser.abort();
    return result;
  };
}

function record(recorder: AudioRecorder): FinishListening {
  let uri: string | null = null;
  const started = (async () => {
    await setAudioMode(true);
    await recorder.prepareToRecordAsync(WAV_RECORDING);
    uri = recorder.uri;
    recorder.record();
  })();
  // Reported when the listening is finished.
  started.catch(() => undefined);
  return async (wanted) => {
    try {
      await started;
      await recorder.stop();
      return uri && wanted === 'recognise' ? await speechRecogniser.recognise(uri, MANDARIN) : NOTHING;
    } finally {
      const file = uri ? new File(uri) : undefined;
      if (file?.exists) file.delete();
      await setAudioMode(false);
    }
  };
}

/** Android's recogniser cannot read any format that expo-audio records there, so it listens live. */
export function startListening(recorder: AudioRecorder): FinishListening {
  return Platform.OS === 'android' ? listenLive() : record(recorder);
}
