import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CurrentChartProvider from '@/components/chartTabs/CurrentChartProvider/CurrentChartProvider';
import SavedChartGate from '@/components/library/SavedChartGate/SavedChartGate';
import Screen from '@/components/ui/Screen/Screen';
import Segments from '@/components/ui/Segments/Segments';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import ChartsMode from '../ChartsMode/ChartsMode';
import PeriodsMode from '../PeriodsMode/PeriodsMode';
import { styles } from './CompareScreen.styles';

const MODES = ['charts', 'periods'] as const;

export default function CompareScreen() {
    const { t } = useTranslation('compare');
    const { id } = useLocalSearchParams<{ id: string }>();
    const goBack = useGoBack(`/chart/${id}`);
    const [mode, setMode] = useState<(typeof MODES)[number]>('charts');
    // The segment responds to the press before the mode's cards are rendered.
    const deferredMode = useDeferredValue(mode);
    // Both selections live here so that they survive a change of mode.
    const [secondChartId, setSecondChartId] = useState<string>();
    const [periodIndexes, setPeriodIndexes] = useState<number[]>();

    return (
        <SavedChartGate id={id}>
            {(profile) => (
                <Screen>
                    <TopBar title={t('title')} subtitle={profile.name} onBack={goBack} />
                    <View style={styles.modes}>
                        <Segments
                            label={t('mode.label')}
                            isLabelHidden
                            options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
                            value={mode}
                            onChange={setMode}
                        />
                    </View>
                    <CurrentChartProvider profile={profile}>
                        {deferredMode === 'charts' ? (
                            <ChartsMode secondChartId={secondChartId} onSelectChart={setSecondChartId} />
                        ) : (
                            <PeriodsMode periodIndexes={periodIndexes} onSelectPeriods={setPeriodIndexes} />
                        )}
                    </CurrentChartProvider>
                </Screen>
            )}
        </SavedChartGate>
    );
}
