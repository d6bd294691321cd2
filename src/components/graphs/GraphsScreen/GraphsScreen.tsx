import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { findLuckAt, listPillars, type PillarPosition } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useNow } from '@/hooks/useNow';
import { useScrollReveal } from '@/hooks/useScrollReveal';
import { Spacing } from '@/Theme';
import LineToggle from '../LineToggle/LineToggle';
import MajorGraphCard from '../MajorGraphCard/MajorGraphCard';
import YearlyGraphCard from '../YearlyGraphCard/YearlyGraphCard';
import { styles } from './GraphsScreen.styles';

export default function GraphsScreen() {
    const { t } = useTranslation('graphs');
    const { chart } = useCurrentChart();
    const currentLuck = findLuckAt(chart, useNow());
    const [hiddenPositions, setHiddenPositions] = useState<PillarPosition[]>([]);
    // The yearly graph's readout is below the fold on a phone.
    const { scrollViewProps, handleAnchorLayout, revealBelowAnchor } = useScrollReveal(Spacing.gutter);

    const handleToggle = (position: PillarPosition) =>
        setHiddenPositions((previous) =>
            previous.includes(position) ? previous.filter((hidden) => hidden !== position) : [...previous, position],
        );

    return (
        <ChartTabScreen>
            <View role="group" aria-label={t('legend')} style={styles.legend}>
                {listPillars(chart.pillars)
                    .reverse()
                    .map(({ label: position, pillar }) => (
                        <LineToggle
                            key={position}
                            position={position}
                            stem={pillar.stem}
                            isVisible={!hiddenPositions.includes(position)}
                            onToggle={handleToggle}
                        />
                    ))}
            </View>
            <ScrollBody {...scrollViewProps}>
                <MajorGraphCard currentLuck={currentLuck} hiddenPositions={hiddenPositions} />
                <BelowFold>
                    <YearlyGraphCard
                        currentYear={currentLuck.yearly.year}
                        hiddenPositions={hiddenPositions}
                        onLayout={handleAnchorLayout}
                        onYearSelected={revealBelowAnchor}
                    />
                    <ChipGroup>
                        <TermChip concept={{ key: 'basics.strengthScore' }} />
                        <TermChip concept={{ key: 'basics.lifeStages' }} />
                    </ChipGroup>
                    <AppText variant="caption" tone="secondary">
                        {t('note')}
                    </AppText>
                </BelowFold>
            </ScrollBody>
        </ChartTabScreen>
    );
}
