import { useCallback, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * Scrolls down just far enough to show `visibleHeight` points below the anchor, a direct child of the scroll view.
 * Spread `scrollViewProps` on the scroll view and pass `handleAnchorLayout` as the anchor's `onLayout`.
 */
export function useScrollReveal(visibleHeight: number) {
    const scrollViewRef = useRef<ScrollView>(null);
    const metricsRef = useRef({ viewportHeight: 0, scrollOffset: 0, anchorBottom: 0 });

    const revealBelowAnchor = useCallback(() => {
        const { viewportHeight, scrollOffset, anchorBottom } = metricsRef.current;
        const requiredOffset = anchorBottom + visibleHeight - viewportHeight;
        if (requiredOffset > scrollOffset) {
            scrollViewRef.current?.scrollTo({ y: requiredOffset, animated: true });
        }
    }, [visibleHeight]);

    function handleViewportLayout({ nativeEvent }: LayoutChangeEvent) {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
    }

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        metricsRef.current.scrollOffset = nativeEvent.contentOffset.y;
    }

    function handleAnchorLayout({ nativeEvent }: LayoutChangeEvent) {
        metricsRef.current.anchorBottom = nativeEvent.layout.y + nativeEvent.layout.height;
    }

    const scrollViewProps = {
        ref: scrollViewRef,
        onLayout: handleViewportLayout,
        onScroll: handleScroll,
        scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    };
    return { scrollViewProps, handleAnchorLayout, revealBelowAnchor };
}
