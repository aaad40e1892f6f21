import { Platform } from 'react-native';

const WHICH = 'Chinese (Simplified) with Pinyin, or Chinese (Traditional) with Zhuyin or Pinyin';
const THEN_TYPE = 'Type the sounds, and pick the characters that the keyboard offers.';

/** By what a browser's user agent, or the phone's own system name, matches. */
const STEPS: [RegExp, string[]][] = [
  [
    /^ios|iPhone|iPad/,
    [
      'Open Settings, General, Keyboard, Keyboards, Add New Keyboard.',
      `Choose ${WHICH}.`,
      'Back here, tap the globe key to switch.',
    ],
  ],
  [
    /android/i,
    [
      'Open your keyboard’s settings (the cog on Gboard), then Languages, Add keyboard.',
      `Choose ${WHICH}.`,
      'Back here, hold the space bar or tap the globe key to switch.',
    ],
  ],
  [
    /Mac/,
    [
      'Open System Settings, Keyboard, Text Input, Edit, and press +.',
      `Choose ${WHICH}.`,
      'Back here, press Control and Space to switch.',
    ],
  ],
  [
    /Windows/,
    [
      'Open Settings, Time & language, Language & region, Add a language.',
      'Choose Chinese (Simplified) for Pinyin, or Chinese (Traditional, Taiwan) for Zhuyin (Bopomofo).',
      'Back here, press the Windows key and Space to switch.',
    ],
  ],
];
const ELSEWHERE = [
  'Open your system’s keyboard settings and add an input source (on Linux, through IBus or Fcitx).',
  `Choose ${WHICH}.`,
  'Back here, switch to it, usually with Super or Control and Space.',
];

/** How to add a Pinyin or Zhuyin keyboard on this device. */
export function keyboardSteps(): string[] {
  const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  return [...(STEPS.find(([pattern]) => pattern.test(system))?.[1] ?? ELSEWHERE), THEN_TYPE];
}
