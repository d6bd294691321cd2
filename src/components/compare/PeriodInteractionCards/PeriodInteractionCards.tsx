import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { createStarConcept } from '@/content/concepts';
import { formatPeriodYears } from '@/content/yearRange';
import { findLuckInteractions, type MajorLuck } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import Columns from '../Columns/Columns';
import PeriodRelation from '../PeriodRelation/PeriodRelation';
import { styles } from './PeriodInteractionCards.styles';

interface PeriodInteractionCardsProps {
    periods: MajorLuck[];
}

/** The relations and stars that each period forms with the natal chart on its own. */
export default function PeriodInteractionCards({ periods }: PeriodInteractionCardsProps) {
    const { t } = useTranslation('compare');
    const { pillars } = useCurrentChart().chart;
    const interactions = periods.map((pillar) => findLuckInteractions(pillars, [{ label: 'major' as const, pillar }]));
    const getLabels = (title: string) => periods.map((period) => `${title}: ${formatPeriodYears(period)}`);
    const renderOrNone = (items: ReactElement[]) =>
        items.length > 0 ? items : <AppText style={styles.centered}>{t('none')}</AppText>;

    return (
        <>
            <Card title={<TermHeading concept={{ key: 'basics.relations' }} label={t('relations.withNatal')} />}>
                <Columns labels={getLabels(t('relations.withNatal'))}>
                    {interactions.map(({ relations }, column) => (
                        <View key={column} style={styles.relations}>
                            {renderOrNone(
                                relations.map((relation, index) => <PeriodRelation key={index} relation={relation} />),
                            )}
                        </View>
                    ))}
                </Columns>
                {pillars.hour === null && (
                    <AppText variant="caption" tone="secondary" style={styles.centered}>
                        {t('relations.hourUnknown')}
                    </AppText>
                )}
            </Card>
            <Card title={<TermHeading concept={{ key: 'basics.spiritStars' }} label={t('stars')} />}>
                <Columns labels={getLabels(t('stars'))}>
                    {interactions.map(({ starMatches }, column) => (
                        <ChipGroup key={column} style={styles.stars}>
                            {renderOrNone(
                                starMatches.map((match) => (
                                    <TermChip key={match.key} concept={createStarConcept(match)} />
                                )),
                            )}
                        </ChipGroup>
                    ))}
                </Columns>
            </Card>
        </>
    );
}
