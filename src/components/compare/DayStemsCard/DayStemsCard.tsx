import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import Icon from '@/components/ui/Icon/Icon';
import { createTenGodConcept } from '@/content/concepts';
import { Sizes } from '@/Theme';
import type { ComparedCharts } from '@/types/comparedCharts';
import Columns from '../Columns/Columns';
import { styles } from './DayStemsCard.styles';

const TILE_SIZE = 36;

/** Each day stem's ten god, seen from the other. */
function DayStemsCard({ first, second }: ComparedCharts) {
    const { t } = useTranslation('compare');
    const viewpoints = [
        [first, second],
        [second, first],
    ].map(([own, other]) => ({
        label: t('dayStems.seenFrom', { name: own.profile.name }),
        gender: own.profile.gender,
        ownStem: own.chart.pillars.day.stem,
        otherStem: other.chart.pillars.day.stem,
    }));

    return (
        <Card title={<TermHeading concept={{ key: 'basics.tenGods' }} label={t('dayStems.title')} />}>
            <Columns labels={viewpoints.map(({ label }) => label)}>
                {viewpoints.map(({ label, gender, ownStem, otherStem }, index) => (
                    <View key={index} style={styles.viewpoint}>
                        <View style={styles.stems}>
                            <TermTile kind="stem" index={ownStem} size={TILE_SIZE} />
                            <Icon name="arrow-forward" size={Sizes.smallIcon} />
                            <TermTile kind="stem" index={otherStem} size={TILE_SIZE} />
                        </View>
                        <TermChip concept={createTenGodConcept(ownStem, 'stem', otherStem, gender)} />
                        <AppText variant="caption" tone="secondary" style={styles.label}>
                            {label}
                        </AppText>
                    </View>
                ))}
            </Columns>
        </Card>
    );
}

export default memo(DayStemsCard);
