import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import SearchField from '@/components/ui/SearchField/SearchField';
import Touchable from '@/components/ui/Touchable/Touchable';
import type { ChartCriteria } from '@/hooks/useChartResults';
import { useSetting } from '@/hooks/useSettings';
import type { ChartProfile } from '@/types/chartProfile';
import ChartResultList from '../ChartResultList/ChartResultList';
import ChartSummary from '../ChartSummary/ChartSummary';
import { styles } from './ChartPicker.styles';

interface ChartPickerProps {
    excludedId?: string;
    onSelect: (profile: ChartProfile) => void;
}

/** A searchable list of the saved charts, which fills a `Screen` or a full-height `Sheet`. */
export default function ChartPicker({ excludedId, onSelect }: ChartPickerProps) {
    const { t } = useTranslation('library');
    const sort = useSetting('chartSort');
    const [query, setQuery] = useState('');
    const criteria = useMemo<ChartCriteria>(
        () => ({ query, sort, isIncluded: ({ id }) => id !== excludedId }),
        [query, sort, excludedId],
    );

    return (
        <>
            <View style={styles.search}>
                <SearchField query={query} onChangeQuery={setQuery} placeholder={t('searchPlaceholder')} />
            </View>
            <BelowFold>
                <ChartResultList
                    criteria={criteria}
                    renderResult={(result) => (
                        <Touchable onPress={() => onSelect(result.entry.profile)} style={styles.row}>
                            <ChartSummary {...result} />
                        </Touchable>
                    )}
                />
            </BelowFold>
        </>
    );
}
