import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colours, space } from '@/constants/theme';
import { IconButton } from './Button';
import { KeyboardArea } from './KeyboardArea';
import { layout, Row } from './Surface';
import { Txt } from './Txt';

interface PageProps extends PropsWithChildren {
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
}

/** The page under every screen: clear of the notch, the home bar and the keyboard. */
export function Page({ inTabs, children }: PageProps): ReactNode {
  return (
    <SafeAreaView role="main" edges={inTabs ? ['top', 'left', 'right'] : undefined} style={styles.page}>
      <KeyboardArea>{children}</KeyboardArea>
    </SafeAreaView>
  );
}

interface ScrollerProps extends PropsWithChildren {
  tight?: boolean;
  /** It scrolls back to the top when this changes. */
  resetKey?: number;
}

export function Scroller({ tight, resetKey, children }: ScrollerProps): ReactNode {
  const view = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    if (isScrolled.current) view.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return (
    <ScrollView
      ref={view}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="always"
      // So that the arrow keys can scroll it when it holds no control.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={layout.fill}
      contentContainerStyle={tight ? styles.tightContent : styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface HeadingProps {
  label: string;
  title: string;
  onBack?: () => void;
}

export function Heading({ label, title, onBack }: HeadingProps): ReactNode {
  return (
    <Row wrap style={styles.heading}>
      {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
      <View style={layout.grow}>
        <Txt variant="label">{label}</Txt>
        <Txt variant="title" role="heading" aria-level={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Txt>
      </View>
    </Row>
  );
}

interface SectionProps extends PropsWithChildren {
  label: string;
}

export function Section({ label, children }: SectionProps): ReactNode {
  return (
    <View style={layout.stack}>
      <Txt variant="label" role="heading" aria-level={2}>
        {label}
      </Txt>
      {children}
    </View>
  );
}

interface ScreenProps extends PageProps, HeadingProps {
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

export function Screen({ inTabs, footer, children, ...heading }: ScreenProps): ReactNode {
  return (
    <Page inTabs={inTabs}>
      <Scroller>
        <Heading {...heading} />
        {children}
      </Scroller>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.page },
  content: { padding: space.lg, gap: space.lg },
  tightContent: { paddingHorizontal: space.sm, paddingVertical: space.xs, gap: space.sm },
  heading: { gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
});
