import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { layout } from './Surface';

export function KeyboardRoot({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** The window's height here is the visual viewport's, which leaves out the keyboard. */
export function KeyboardArea({ children }: PropsWithChildren): ReactNode {
  const { height } = useWindowDimensions();
  // Safari scrolls the page up under its keyboard instead of resizing it.
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [height]);
  return <View style={[layout.fill, { maxHeight: height }]}>{children}</View>;
}
