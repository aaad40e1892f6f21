import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, sizes } from '@/constants/theme';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${(100 * done) / Math.max(1, total)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: sizes.bar,
    borderRadius: sizes.bar,
    backgroundColor: colours.line,
    overflow: 'hidden',
  },
  done: { height: sizes.bar, borderRadius: sizes.bar, backgroundColor: colours.primary },
});
