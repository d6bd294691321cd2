import { useTranslation } from 'react-i18next';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import Card from '@/components/ui/Card/Card';
import Disclosure from '@/components/ui/Disclosure/Disclosure';
import { UNKNOWN_VALUE } from '@/Constants';
import { filterStarsByPillar, type StarMatch } from '@/engine';
import type { ChartColumn, ColumnLabel } from '@/types/chartColumn';
import StarRow from '../StarRow/StarRow';
import { styles } from './StarCard.styles';

interface StarCardProps {
    /** Defaults to "Spirit stars". */
    title?: string;
    columns: ChartColumn[];
    matches: StarMatch<ColumnLabel>[];
}

/** The commonly used stars of each column, with the rest folded away. */
export default function StarCard({ title, columns, matches }: StarCardProps) {
    const { t } = useTranslation('chart');
    const commonMatches = matches.filter(({ isCommon }) => isCommon);
    const otherMatches = matches.filter(({ isCommon }) => !isCommon);
    const otherRows = columns
        .map(({ label }) => ({ label, matches: filterStarsByPillar(otherMatches, label) }))
        .filter((row) => row.matches.length > 0);

    return (
        <Card
            title={<TermHeading concept={{ key: 'basics.spiritStars' }} label={title} />}
            style={otherRows.length > 0 && styles.cardWithDisclosure}
        >
            {columns.map(({ label, pillar }) => (
                <StarRow
                    key={label}
                    label={label}
                    matches={filterStarsByPillar(commonMatches, label)}
                    emptyText={pillar ? t('stars.noCommon') : UNKNOWN_VALUE}
                />
            ))}
            {otherRows.length > 0 && (
                <Disclosure title={t('stars.more', { count: otherMatches.length })} isNested>
                    {otherRows.map((row) => (
                        <StarRow key={row.label} {...row} />
                    ))}
                </Disclosure>
            )}
        </Card>
    );
}
