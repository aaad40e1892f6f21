import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Txt } from './Txt';

interface AnnouncerProps {
  text: string;
}

/** Has a screen reader say the text whenever it changes. Stays mounted, since browsers watch the region. */
export function Announcer({ text }: AnnouncerProps): ReactNode {
  useEffect(() => {
    if (text && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (Platform.OS !== 'web') return null;
  return (
    <View role="status" aria-live="polite" style={styles.unseen}>
      <Txt>{text}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
