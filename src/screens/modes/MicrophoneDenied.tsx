import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Txt } from '@/src/components/Txt';

interface MicrophoneDeniedProps {
  onCheckAgain: () => void;
}

export function MicrophoneDenied({ onCheckAgain }: MicrophoneDeniedProps): ReactNode {
  const [needsSteps, setNeedsSteps] = useState(false);
  return (
    <Notice
      icon="mic-off-outline"
      title="Speaking needs the microphone."
      text="Microphone permission is off for this app. Your voice is checked on this device and then deleted. The other modes work without it."
    >
      {/* A page cannot open the browser's settings. */}
      <Button
        role="link"
        label="Open settings"
        onPress={() => openSettings().catch(() => setNeedsSteps(true))}
      />
      {needsSteps && (
        <Txt role="alert">
          Open this site’s settings from the icon beside the address, and allow the microphone.
        </Txt>
      )}
      <Button kind="quiet" label="Check again" onPress={onCheckAgain} />
    </Notice>
  );
}
