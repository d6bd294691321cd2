import { useTranslation } from 'react-i18next';
import { listMotifNames } from '@/components/imagery/motifNames';
import Scene from '@/components/imagery/Scene/Scene';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { formatPillar } from '@/content/characters';
import { getDayPillarContent } from '@/content/dayPillars';
import { getSexagenaryIndex, listPillars, type Pillars } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetting } from '@/hooks/useSettings';

interface ChartSceneProps {
    pillars: Pillars;
}

/** The imagery of pillars that belong to no saved chart. */
export default function ChartScene({ pillars }: ChartSceneProps) {
    const { t } = useTranslation('analysis');
    const language = useLanguage();
    const script = useSetting('script');
    const labelledPillars = listPillars(pillars);
    const motifNames = labelledPillars.flatMap(({ pillar }) => listMotifNames(pillar, t));

    return (
        <>
            <Scene pillars={pillars} label={motifNames.join(', ')} />
            <Card title={<TermHeading concept={{ key: 'basics.imagery' }} />}>
                {labelledPillars.map(({ label, pillar }) => (
                    <AppText key={label} variant="reading">
                        {`${formatPillar(pillar, script)} · ${getDayPillarContent(getSexagenaryIndex(pillar)).image[language]}`}
                    </AppText>
                ))}
            </Card>
        </>
    );
}
