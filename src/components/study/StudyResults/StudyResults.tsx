import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import { searchStudy, type StudyResult } from '@/content/studySearch';
import DayPillarRow from '../DayPillarRow/DayPillarRow';
import { styles } from '../StudyRow/StudyRow.styles';
import TermRow from '../TermRow/TermRow';

interface StudyResultsProps {
    query: string;
}

function getResultKey(result: StudyResult): string {
    return result.type === 'term' ? result.entry.key : String(result.sexagenaryIndex);
}

function renderResult({ item }: ListRenderItemInfo<StudyResult>) {
    return item.type === 'term' ? (
        <TermRow entry={item.entry} matchedAlias={item.matchedAlias} />
    ) : (
        <DayPillarRow sexagenaryIndex={item.sexagenaryIndex} />
    );
}

export default memo(function StudyResults({ query }: StudyResultsProps) {
    const { t } = useTranslation('study');
    const listRef = useRef<FlatList<StudyResult>>(null);

    // A new query starts at its best match.
    useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

    return (
        <FlatList
            ref={listRef}
            data={searchStudy(query)}
            keyExtractor={getResultKey}
            renderItem={renderResult}
            ListEmptyComponent={
                <EmptyState icon="search" title={t('noResults.title')} message={t('noResults.message')} />
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            windowSize={5}
            contentContainerStyle={styles.list}
        />
    );
});
