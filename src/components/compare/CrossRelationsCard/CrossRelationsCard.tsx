import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { compareCharts, groupComparedRelations } from '@/engine';
import type { ComparedCharts } from '@/types/comparedCharts';
import CrossRelationRow from '../CrossRelationRow/CrossRelationRow';
import { styles } from './CrossRelationsCard.styles';

const SECTIONS = [
    { part: 'stem', key: 'basics.heavenlyStems' },
    { part: 'branch', key: 'basics.earthlyBranches' },
] as const;

function CrossRelationsCard({ first, second }: ComparedCharts) {
    const { t } = useTranslation('compare');
    const relations = compareCharts(first.chart.pillars, second.chart.pillars);
    const chartNames = { first: first.profile.name, second: second.profile.name };
    const hasUnknownHour = first.chart.pillars.hour === null || second.chart.pillars.hour === null;

    return (
        <Card title={<TermHeading concept={{ key: 'basics.relations' }} label={t('relations.betweenCharts')} />}>
            {SECTIONS.map(({ part, key }) => {
                const groups = groupComparedRelations(relations.filter((relation) => relation.part === part));
                return (
                    <View key={part}>
                        <TermLabel concept={{ key }} variant="caption" tone="secondary" />
                        {groups.map((group, index) => (
                            <CrossRelationRow key={index} group={group} chartNames={chartNames} />
                        ))}
                        {groups.length === 0 && <AppText style={styles.centered}>{t('none')}</AppText>}
                    </View>
                );
            })}
            {hasUnknownHour && (
                <AppText variant="caption" tone="secondary" style={styles.centered}>
                    {t('relations.hourUnknown')}
                </AppText>
            )}
        </Card>
    );
}

export default memo(CrossRelationsCard);
