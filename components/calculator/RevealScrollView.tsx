import { createContext, type ReactNode, type RefObject, use, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/spacing';

type ViewRef = RefObject<View | null>;

/** Scrolls to show each view in turn, so the last one is visible if they do not all fit. */
type RevealViews = (...viewRefs: ViewRef[]) => void;

const RevealContext = createContext<RevealViews>(() => undefined);

export function useRevealViews(): RevealViews {
  return use(RevealContext);
}

/** A column of cards that keeps the most recently revealed views visible when its layout changes. */
export function RevealScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const targetsRef = useRef<ViewRef[]>([]);

  const scrollToTargets = useCallback(() => {
    const content = contentRef.current;
    const viewport = viewportRef.current;
    if (!content || viewport.height === 0) return;

    for (const target of targetsRef.current) {
      target.current?.measureLayout(content, (_left, top, _width, height) => {
        const offset = Math.min(top, Math.max(viewport.offset, top + height - viewport.height));
        if (offset === viewport.offset) return;
        viewport.offset = offset;
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      });
    }
  }, []);

  const revealViews = useCallback<RevealViews>(
    (...viewRefs) => {
      targetsRef.current = viewRefs;
      scrollToTargets();
    },
    [scrollToTargets],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToTargets();
      }}
      onContentSizeChange={scrollToTargets}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealViews}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, borderRadius: RADII.button },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.sm },
});
