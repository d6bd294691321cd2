import { useTranslation } from 'react-i18next';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { type Birth, getImagerySetting, listPillars, PILLAR_POSITIONS, type Pillars } from '@/engine';
import { listMotifNames } from '../motifNames';
import PillarImage from '../PillarImage/PillarImage';
import Scene from '../Scene/Scene';

interface ImagerySectionProps {
    pillars: Pillars;
    birth?: Birth;
}

export default function ImagerySection({ pillars, birth }: ImagerySectionProps) {
    const { t } = useTranslation('analysis');
    const { season, light } = getImagerySetting(pillars);
    const setting = t(`imagery.settings.${light ?? 'neutral'}`, { season: t(`imagery.seasons.${season}`) });
    const motifs = listPillars(pillars).flatMap(({ pillar }) => listMotifNames(pillar, t));

    return (
        <>
            <Scene pillars={pillars} label={t('imagery.sceneLabel', { setting, motifs: motifs.join(', ') })} />
            <Card
                title={<TermHeading concept={{ key: 'basics.imagery' }} />}
                accessory={<AppText tone="secondary">{setting}</AppText>}
            >
                {PILLAR_POSITIONS.map((position) => (
                    <PillarImage key={position} position={position} pillar={pillars[position]} birth={birth} />
                ))}
                <AppText variant="caption" tone="secondary">
                    {t('imagery.note')}
                </AppText>
            </Card>
        </>
    );
}
