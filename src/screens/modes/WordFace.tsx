import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PinyinText } from '@/src/components/PinyinText';
import { Row } from '@/src/components/Surface';
import { Hanzi, Txt } from '@/src/components/Txt';
import { inScript, type Script, type Word } from '@/src/pinyin/word';

interface WordFaceProps {
  word: Word;
  script: Script;
  showPinyin?: boolean;
  showMeaning?: boolean;
  compact?: boolean;
  /** Stands beside the characters. */
  beside?: ReactNode;
}

/** A word in the middle of a card. */
export function WordFace({
  word,
  script,
  showPinyin,
  showMeaning,
  compact,
  beside,
}: WordFaceProps): ReactNode {
  return (
    <>
      <Row wrap centred>
        <Hanzi testID="hanzi" size={compact ? 'large' : 'hero'} script={script} style={styles.hanzi}>
          {inScript(word, script)}
        </Hanzi>
        {beside}
      </Row>
      {showPinyin && <PinyinText centred word={word} />}
      {showMeaning && (
        <Txt soft centred>
          {word.meaning}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hanzi: { flexShrink: 1, textAlign: 'center' },
});
