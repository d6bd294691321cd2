import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Chip from '@/components/ui/Chip/Chip';
import type { ChartFilter } from '@/hooks/useChartFilter';
import type { IconName } from '@/types/icon';
import { styles } from './FilterPills.styles';

interface FilterPillsProps {
    /** `null` until every chart has been read. */
    chartCount: number | null;
    groups: string[];
    hasFavourites: boolean;
    filter: ChartFilter;
    onChange: (filter: ChartFilter) => void;
}

function FilterPills({ chartCount, groups, hasFavourites, filter, onChange }: FilterPillsProps) {
    const { t } = useTranslation('library');

    const renderPill = (value: ChartFilter, label: string, icon?: IconName) => (
        <Chip
            key={value}
            role="radio"
            label={label}
            icon={icon}
            isSelected={value === filter}
            onPress={() => onChange(value)}
        />
    );

    return (
        <View role="radiogroup" aria-label={t('filter.label')}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.pills}
            >
                {renderPill('all', chartCount === null ? t('filter.all') : t('filter.allWithCount', { chartCount }))}
                {hasFavourites && renderPill('favourites', t('filter.favourites'), 'star')}
                {groups.map((group) => renderPill(`group:${group}`, group))}
            </ScrollView>
        </View>
    );
}

export default memo(FilterPills);
