import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space } from '@/constants/theme';
import { Card } from '@/src/components/Surface';

interface PromptCardProps extends PropsWithChildren {
  compact?: boolean;
}

export function PromptCard({ compact, children }: PromptCardProps): ReactNode {
  return (
    <Card testID="card" style={compact && styles.compact}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: {
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    gap: space.xs,
    borderRadius: radii.button,
  },
});
