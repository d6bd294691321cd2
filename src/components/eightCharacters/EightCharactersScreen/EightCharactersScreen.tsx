import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { GENDERS, parsePillars } from '@/engine';
import { useGoBack } from '@/hooks/useGoBack';
import EightCharactersChart from '../EightCharactersChart/EightCharactersChart';
import InvalidLink from '../InvalidLink/InvalidLink';

/** The first year, month, day and hour of the cycle. */
const DEFAULT_PILLARS = '甲子丙寅甲子甲子';

export default function EightCharactersScreen() {
    const { t } = useTranslation('eightCharacters');
    const goBack = useGoBack('/study');
    const params = useLocalSearchParams();
    const pillarsText = String(params.pillars ?? DEFAULT_PILLARS);
    const gender = GENDERS.find((candidate) => candidate === (params.gender ?? 'male'));

    function renderBody() {
        const result = parsePillars(pillarsText);
        if ('error' in result) {
            return <InvalidLink error={result.error} />;
        }
        if (!gender) {
            return <InvalidLink error={{ code: 'invalidGender' }} />;
        }
        return (
            <EightCharactersChart key={pillarsText + gender} initialPillars={result.pillars} initialGender={gender} />
        );
    }

    return (
        <Screen>
            <TopBar title={t('title')} subtitle={t('subtitle')} onBack={goBack} />
            {renderBody()}
        </Screen>
    );
}
