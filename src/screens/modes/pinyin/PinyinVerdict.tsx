import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinyinText } from '@/src/components/PinyinText';
import { AudioNote, PlayButtons } from '@/src/components/PlayButtons';
import { layout, Row } from '@/src/components/Surface';
import { SyllableChips } from '@/src/components/SyllableChips';
import { Hanzi, Txt } from '@/src/components/Txt';
import { VerdictLabel, type VerdictFacts } from '@/src/components/VerdictLabel';
import type { ClipControls } from '@/src/hooks/useClip';
import type { Attempt } from '@/src/hooks/useTypedAnswer';
import { explainGrade, reportSyllables } from '@/src/pinyin/explain';
import type { PinyinGrade } from '@/src/pinyin/gradePinyin';
import { inScript, type Script, type Word } from '@/src/pinyin/word';
import { PromptCard } from '../PromptCard';
import { WordFace } from '../WordFace';

interface PinyinVerdictProps {
  word: Word;
  script: Script;
  attempt: Attempt<PinyinGrade>;
  verdict: VerdictFacts;
  clip: ClipControls;
  compact: boolean;
}

export function PinyinVerdict({
  word,
  script,
  attempt: { input, grade },
  verdict,
  clip,
  compact,
}: PinyinVerdictProps): ReactNode {
  const explanation = explainGrade(grade, word);
  return (
    <PromptCard compact={compact}>
      {compact ? (
        <Row>
          <Hanzi testID="hanzi" size={word.hanzi.length > 2 ? 'row' : 'large'}>
            {inScript(word, script)}
          </Hanzi>
          <View style={layout.fill}>
            <Row wrap style={styles.compactLine}>
              <PinyinText word={word} variant="strong" />
              <VerdictLabel {...verdict} />
            </Row>
            <Txt variant="small" soft numberOfLines={explanation ? 1 : 2}>
              {word.meaning}
            </Txt>
          </View>
          <PlayButtons clip={clip} />
        </Row>
      ) : (
        <>
          <VerdictLabel {...verdict} />
          <WordFace word={word} script={script} showPinyin showMeaning beside={<PlayButtons clip={clip} />} />
        </>
      )}
      {input !== '' && <SyllableChips compact={compact} chips={reportSyllables(grade, input)} />}
      {explanation && (
        <Txt testID="explanation" variant={compact ? 'small' : 'body'} soft centred>
          {explanation}
        </Txt>
      )}
      <AudioNote clip={clip} />
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  compactLine: { rowGap: 0 },
});
