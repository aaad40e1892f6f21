import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { colours, sizes } from '@/constants/theme';
import { Row } from './Surface';
import { Txt } from './Txt';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const WEB_THUMB = Platform.select({ web: { activeThumbColor: colours.card } });

export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Row>
      <Pressable accessible={false} tabIndex={-1} style={styles.label} onPress={() => onChange(!value)}>
        <Txt variant="strong">{label}</Txt>
      </Pressable>
      <Switch
        // On phones, Switch does not read aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colours.outline, true: colours.primary }}
        thumbColor={colours.card}
        style={Platform.OS === 'web' && styles.webSwitch}
        {...WEB_THUMB}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: sizes.touch, justifyContent: 'center' },
  webSwitch: { height: 26, width: sizes.button },
});
