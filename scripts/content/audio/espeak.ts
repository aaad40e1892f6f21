import createEspeak from '@echogarden/espeak-ng-emscripten';
import { isSyllable } from '../../../src/pinyin/inventory';
import { trimSilence } from './level';
import { trackPitch } from './pitch';
import { concatenate, FRAME, type Samples } from './signal';

/** As high as the native speakers, and without the breath noise that espeak-ng seeds from the clock. */
const VOICE = 'sit/cmn-Latn-pinyin+Annie';
const WORDS_A_MINUTE = 110;
const INITIALS = ' b p m f d t n l g k h j q x zh ch sh r z c s y w'.split(' ');
const FINALS = `a ai an ang ao e ei en eng er g i ia ian iang iao ie in ing iong iu o ong ou
  u ua uai uan uang ue ui un uo v ve`.split(/\s+/);

/**
 * Every syllable in the level tone, which is voiced throughout and so takes any other tone well. All are made
 * at once because what espeak-ng said last changes the samples of what it says next.
 */
export async function synthesiseSyllables(): Promise<Map<string, Samples>> {
  const espeak = new (await createEspeak()).eSpeakNGWorker();
  espeak.set_voice(VOICE);
  espeak.set_rate(WORDS_A_MINUTE);

  const say = (letters: string): Samples => {
    if (letters.endsWith('iong')) {
      // espeak-ng reads jiong, qiong and xiong as English.
      const consonant = say(letters.replace('ong', ''));
      return concatenate([
        consonant.subarray(0, trackPitch(consonant).findIndex(Boolean) * FRAME),
        say('yong'),
      ]);
    }
    const chunks: Samples[] = [];
    espeak.synthesize(`${letters}1`, (chunk) => {
      chunks.push(Float32Array.from(chunk, (sample) => sample / 32_768));
      return false;
    });
    return trimSilence(concatenate(chunks));
  };

  const syllables = INITIALS.flatMap((initial) => FINALS.map((final) => initial + final)).filter(isSyllable);
  return new Map(syllables.map((letters) => [letters, say(letters)]));
}
