import { useTranslation } from 'react-i18next';
import StudyNotice from '@/components/terms/StudyNotice/StudyNotice';
import AppText from '@/components/ui/AppText/AppText';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Card from '@/components/ui/Card/Card';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { getDayPillarContent } from '@/content/dayPillars';
import { type ComputedChart, getSexagenaryIndex, type Pillar } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import CharacterShapes from '../CharacterShapes/CharacterShapes';
import DayPillarSummary from '../DayPillarSummary/DayPillarSummary';
import HiddenStemStages from '../HiddenStemStages/HiddenStemStages';
import NoblesAndVoid from '../NoblesAndVoid/NoblesAndVoid';
import StudyTextCard from '../StudyTextCard/StudyTextCard';
import TangChartCard from '../TangChartCard/TangChartCard';

interface DayPillarDetailsProps {
    pillar: Pillar;
    /** The chart whose day pillar this is. Adds what depends on the other pillars or the birth date. */
    chart?: ComputedChart;
}

export default function DayPillarDetails({ pillar, chart }: DayPillarDetailsProps) {
    const { t } = useTranslation('dayPillar');
    const language = useLanguage();
    const content = getDayPillarContent(getSexagenaryIndex(pillar));

    return (
        <ScrollBody>
            <DayPillarSummary pillar={pillar} chart={chart} imageText={content.image[language]} />
            <Card title={t('interpretation')}>
                <AppText variant="reading">{content.interpretation[language]}</AppText>
            </Card>
            <HiddenStemStages pillar={pillar} gender={chart?.gender} />
            <BelowFold>
                <NoblesAndVoid pillar={pillar} chart={chart} />
                <TangChartCard dayBranch={pillar.branch} chart={chart} branchStarText={content.tangChart[language]} />
                <StudyTextCard termKey="basics.characterShape" text={content.shapeText[language]}>
                    <CharacterShapes pillar={pillar} />
                </StudyTextCard>
                <StudyTextCard
                    termKey="basics.stemAnimal"
                    text={content.stemAnimal[language]}
                    note={t('notes.animal')}
                />
                <StudyTextCard
                    termKey="basics.occupations"
                    text={content.occupationBasis[language]}
                    note={t('notes.occupations')}
                >
                    <AppText variant="reading" isBold>
                        {content.occupations[language].join(' · ')}
                    </AppText>
                </StudyTextCard>
                <StudyTextCard
                    termKey="basics.bodyCorrespondence"
                    title={t('health')}
                    text={content.health[language]}
                    note={t('notes.health')}
                />
                <StudyNotice />
            </BelowFold>
        </ScrollBody>
    );
}
