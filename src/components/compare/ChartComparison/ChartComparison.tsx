import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StudyNotice from '@/components/terms/StudyNotice/StudyNotice';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Card from '@/components/ui/Card/Card';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { computeChart } from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useConventions } from '@/hooks/useSettings';
import type { ChartProfile } from '@/types/chartProfile';
import AlignedLuckCard from '../AlignedLuckCard/AlignedLuckCard';
import ColumnHeader from '../ColumnHeader/ColumnHeader';
import { styles } from '../ColumnHeader/ColumnHeader.styles';
import Columns from '../Columns/Columns';
import CompactChart from '../CompactChart/CompactChart';
import CrossRelationsCard from '../CrossRelationsCard/CrossRelationsCard';
import DayStemsCard from '../DayStemsCard/DayStemsCard';

interface ChartComparisonProps {
    secondProfile: ChartProfile;
    onChangeChart: () => void;
}

/** The open chart on the left and `secondProfile` on the right, in every card. */
export default function ChartComparison({ secondProfile, onChangeChart }: ChartComparisonProps) {
    const { t } = useTranslation('compare');
    const conventions = useConventions();
    const first = useCurrentChart();
    const second = useMemo(
        () => ({ profile: secondProfile, chart: computeChart(secondProfile, conventions) }),
        [secondProfile, conventions],
    );

    return (
        <>
            <View style={styles.bar}>
                <ColumnHeader title={first.profile.name} />
                <ColumnHeader title={secondProfile.name} action={{ label: t('secondChart'), onPress: onChangeChart }} />
            </View>
            <ScrollBody>
                <Card>
                    <Columns labels={[first.profile.name, secondProfile.name]}>
                        <CompactChart {...first} />
                        <CompactChart {...second} />
                    </Columns>
                </Card>
                <DayStemsCard first={first} second={second} />
                <BelowFold>
                    <CrossRelationsCard first={first} second={second} />
                    <AlignedLuckCard first={first} second={second} />
                    <StudyNotice />
                </BelowFold>
            </ScrollBody>
        </>
    );
}
