import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { formatCharacter } from '@/content/characters';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetting } from '@/hooks/useSettings';

interface ChartTabScreenProps {
    /** Defaults to the day stem. */
    subtitle?: string;
    children: ReactNode;
}

/** The frame and header of each of a chart's tabs. */
export default function ChartTabScreen({ subtitle, children }: ChartTabScreenProps) {
    const { t } = useTranslation();
    const router = useRouter();
    const goBack = useGoBack();
    const script = useSetting('script');
    const { profile, chart } = useCurrentChart();
    const dayStem = formatCharacter('stem', chart.pillars.day.stem, script);

    return (
        <Screen hasTabBar>
            <TopBar title={profile.name} subtitle={subtitle ?? t('chartTabs.dayStem', { dayStem })} onBack={goBack}>
                <RoundButton
                    icon="create-outline"
                    label={t('edit')}
                    onPress={() => router.navigate(`/edit/${profile.id}`)}
                />
            </TopBar>
            {children}
        </Screen>
    );
}
