import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { getTermTitle } from '@/content/glossary';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useLanguage } from '@/hooks/useLanguage';
import type { LuckStripState } from '@/hooks/useLuckStrips';
import LuckCell from '../LuckCell/LuckCell';
import { styles } from './LuckStrip.styles';

const CELL_WIDTH = 56;

interface LuckStripProps extends LuckStripState {
    isCompact?: boolean;
}

/** A row of luck periods that runs right to left and keeps the selected one in view. */
export default memo(function LuckStrip({
    kind,
    items,
    selectedIndex,
    currentIndex,
    onSelect,
    isCompact,
}: LuckStripProps) {
    const language = useLanguage();
    const dayStem = useCurrentChart().chart.pillars.day.stem;
    const cellWidth = CELL_WIDTH * useDenseFontScale();
    const scrollRef = useRef<ScrollView>(null);
    const isPositionedRef = useRef(false);
    const [viewportWidth, setViewportWidth] = useState(0);

    useEffect(() => {
        // The width is 0 before the first layout and while the tab is hidden.
        const isVisible = viewportWidth > 0;
        if (isVisible) {
            const selectedCenter = (items.length - selectedIndex - 0.5) * cellWidth;
            const x = Math.max(0, selectedCenter - viewportWidth / 2);
            scrollRef.current?.scrollTo({ x, animated: isPositionedRef.current });
        }
        isPositionedRef.current = isVisible;
    }, [items, selectedIndex, cellWidth, viewportWidth]);

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
            contentContainerStyle={styles.content}
        >
            <View role="radiogroup" aria-label={getTermTitle(`luck.${kind}`, language)} style={styles.cells}>
                {items.map((item, index) => (
                    <LuckCell
                        key={index}
                        item={item}
                        dayStem={dayStem}
                        width={cellWidth}
                        isSelected={index === selectedIndex}
                        isCurrent={index === currentIndex}
                        isCompact={isCompact}
                        onSelect={onSelect}
                    />
                ))}
            </View>
        </ScrollView>
    );
});
