import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import NotFoundScreen from '@/components/shell/NotFoundScreen/NotFoundScreen';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { formatPillar } from '@/content/characters';
import { floorMod, SEXAGENARY_CYCLE } from '@/engine';
import { useGoBack } from '@/hooks/useGoBack';
import { useSetting } from '@/hooks/useSettings';
import DayPillarDetails from '../DayPillarDetails/DayPillarDetails';

/** One of the sixty day pillars, without a chart. */
export default function DayPillarScreen() {
    const { t } = useTranslation('dayPillar');
    const router = useRouter();
    const goBack = useGoBack('/study');
    const script = useSetting('script');
    const index = Number(useLocalSearchParams<{ index: string }>().index);
    const pillar = SEXAGENARY_CYCLE[index];

    function handleStep(step: number) {
        router.setParams({ index: floorMod(index + step, SEXAGENARY_CYCLE.length) });
    }

    if (!pillar) {
        return <NotFoundScreen />;
    }
    return (
        <Screen>
            <TopBar
                title={t('name', { pillar: formatPillar(pillar, script) })}
                subtitle={t('ordinal', { number: index + 1 })}
                onBack={goBack}
            >
                <RoundButton icon="arrow-back-circle-outline" label={t('previous')} onPress={() => handleStep(-1)} />
                <RoundButton icon="arrow-forward-circle-outline" label={t('next')} onPress={() => handleStep(1)} />
            </TopBar>
            <DayPillarDetails pillar={pillar} />
        </Screen>
    );
}
