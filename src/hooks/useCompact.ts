import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { sizes } from '@/constants/theme';

/** Whether the view given `onLayout` is short of height, as it is above a small phone's keyboard. */
export function useCompact(): { compact: boolean; onLayout: (event: LayoutChangeEvent) => void } {
  const [compact, setCompact] = useState(() => Dimensions.get('window').height < sizes.compactHeight);
  return {
    compact,
    // A screen hidden under another has no height on the web.
    onLayout: ({ nativeEvent: { layout } }) =>
      layout.height > 0 && setCompact(layout.height < sizes.compactHeight),
  };
}
