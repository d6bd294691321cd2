import { memo } from 'react';
import { listNatalColumns } from '@/content/chartColumns';
import type { PillarAnalysis } from '@/engine';
import StarCard from '../StarCard/StarCard';

interface StarListProps {
    analysis: PillarAnalysis;
}

/** A card with a chart's general spirit stars by pillar. */
export default memo(function StarList({ analysis }: StarListProps) {
    return <StarCard columns={listNatalColumns(analysis.pillars)} matches={analysis.starMatches} />;
});
