import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { useChartFilter } from '@/hooks/useChartFilter';
import { useSetting } from '@/hooks/useSettings';
import { countRecords } from '@/services/storage/bucketList';
import ChartList from '../ChartList/ChartList';
import FilterPills from '../FilterPills/FilterPills';
import SortButton from '../SortButton/SortButton';
import UnreadableDataBanner from '../UnreadableDataBanner/UnreadableDataBanner';

/** The list of saved charts under its search, sort and filter controls. */
export default function ChartBrowser() {
    const { t } = useTranslation(['library', 'common']);
    const chartCount = useAppSelector(({ charts }) =>
        charts.status === 'loaded' ? countRecords(charts.buckets) : null,
    );
    const [query, setQuery] = useState('');
    const sort = useSetting('chartSort');
    const { groups, hasFavourites, filter, setFilter, isIncluded } = useChartFilter();
    const criteria = useMemo(() => ({ query, sort, isIncluded }), [query, sort, isIncluded]);
    // The search field shows a keystroke before the rows are rendered for it.
    const deferredCriteria = useDeferredValue(criteria);

    return (
        <>
            <TopBar
                title={t('common:tabs.charts')}
                search={{ query, onChangeQuery: setQuery, placeholder: t('searchPlaceholder') }}
            >
                <SortButton />
            </TopBar>
            <UnreadableDataBanner />
            <FilterPills
                chartCount={chartCount}
                groups={groups}
                hasFavourites={hasFavourites}
                filter={filter}
                onChange={setFilter}
            />
            <ChartList criteria={deferredCriteria} />
        </>
    );
}
