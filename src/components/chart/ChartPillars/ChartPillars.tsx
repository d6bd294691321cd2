import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import { findLuckInteractions, type Pillars } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useSelectedLuck } from '@/hooks/useSelectedLuck';
import type { ChartColumn } from '@/types/chartColumn';
import CloseCalls from '../CloseCalls/CloseCalls';
import LuckSwitch from '../LuckSwitch/LuckSwitch';
import PillarBoard from '../PillarBoard/PillarBoard';
import StarCard from '../StarCard/StarCard';

// A constant element lets the memoised board skip changes of selection while the switch is off.
const LUCK_SWITCH = <LuckSwitch />;

function readLuckColumns(pillars: Pillars, columns: ChartColumn[]) {
    const luckPillars = columns.flatMap(({ label, pillar }) => (pillar ? { label, pillar } : []));
    // Like the natal columns, luck runs from the longest period on the right to the shortest on the left.
    return { ...findLuckInteractions(pillars, luckPillars), columns: [...columns].reverse() };
}

interface ChartPillarsProps {
    isLuckBesideChart: boolean;
}

/** The open chart's board and, while the switch is on, the selected luck pillars with their relations and stars. */
export default function ChartPillars({ isLuckBesideChart }: ChartPillarsProps) {
    const { t } = useTranslation('chart');
    const { profile, chart } = useCurrentChart();
    const { columns } = useSelectedLuck();
    const luck = useMemo(
        () => (isLuckBesideChart ? readLuckColumns(chart.pillars, columns) : undefined),
        [isLuckBesideChart, chart, columns],
    );

    return (
        <>
            <PillarBoard analysis={chart} birth={profile} luck={luck} accessory={LUCK_SWITCH} />
            <CloseCalls key={profile.updatedAt} />
            {luck && (
                <BelowFold>
                    <StarCard title={t('luck.stars')} columns={columns} matches={luck.starMatches} />
                </BelowFold>
            )}
        </>
    );
}
