import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { PlayButtons } from '@/src/components/PlayButtons';
import { Row } from '@/src/components/Surface';
import { VerdictLabel, type VerdictFacts } from '@/src/components/VerdictLabel';
import type { ClipControls } from '@/src/hooks/useClip';

interface VerdictBarProps {
  verdict: VerdictFacts;
  clip: ClipControls;
}

/** The top line of a word's card once it has been answered. */
export function VerdictBar({ verdict, clip }: VerdictBarProps): ReactNode {
  return (
    <Row style={styles.bar}>
      <VerdictLabel {...verdict} />
      <PlayButtons clip={clip} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    marginTop: -space.sm,
    marginRight: -space.sm,
    marginBottom: -space.lg,
  },
});
