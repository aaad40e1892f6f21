import { withYiBuChanges } from '../../../src/pinyin/toneChange';
import type { Card } from '../cards';
import type { WordClipRequest } from './requests';
import { differOnlyByNeutralTones } from './spoken';

/** The accepted readings as they are spoken. A TOCFL word keeps a mainland one only if it is all but Taiwan's. */
export function clipRequestOf(card: Card): WordClipRequest {
  const { id, hanzi, pinyinNumbered, alsoAccepted = [], otherRegion = [] } = card;
  const accepted = [pinyinNumbered, ...alsoAccepted];
  const spoken = (reading: string): string => {
    const changed = withYiBuChanges(hanzi, reading);
    return accepted.includes(changed) ? changed : reading;
  };
  const first = spoken(pinyinNumbered);
  const home = accepted.filter((reading) => !otherRegion.includes(reading)).map(spoken);
  const others = accepted
    .map(spoken)
    .filter((reading) => reading !== first && home.some((own) => differOnlyByNeutralTones(own, reading)));
  return { id, hanzi, readings: [first, ...new Set(others)] };
}
