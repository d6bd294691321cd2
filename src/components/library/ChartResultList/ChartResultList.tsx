import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import { styles } from '@/components/ui/ScrollBody/ScrollBody.styles';
import { type ChartCriteria, type ChartResult, useChartResults } from '@/hooks/useChartResults';

/** In screens. The default of 21 keeps over two hundred swipeable rows mounted. */
const WINDOW_SIZE = 5;

interface ChartResultListProps {
    /** Must be memoised: a new object scrolls to the top. */
    criteria: ChartCriteria;
    renderResult: (result: ChartResult) => ReactElement;
    contentStyle?: StyleProp<ViewStyle>;
}

function ChartResultList({ criteria, renderResult, contentStyle }: ChartResultListProps) {
    const { t } = useTranslation('library');
    const listRef = useRef<FlatList<ChartResult>>(null);
    const { results, loadNextPage, isLoading } = useChartResults(criteria);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [criteria]);

    return (
        <FlatList
            ref={listRef}
            data={results}
            // Index keys reuse the mounted rows for each new set of results.
            keyExtractor={(_result, index) => String(index)}
            renderItem={({ item }) => renderResult(item)}
            onEndReached={loadNextPage}
            onEndReachedThreshold={0.5}
            windowSize={WINDOW_SIZE}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={[styles.content, contentStyle]}
            ListEmptyComponent={
                isLoading ? (
                    <LoadingState />
                ) : (
                    <EmptyState icon="search-outline" title={t('noResults.title')} message={t('noResults.message')} />
                )
            }
            ListFooterComponent={isLoading && results.length > 0 ? <LoadingState /> : null}
        />
    );
}

export default memo(ChartResultList);
