import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AnalysisSections from '@/components/analysis/AnalysisSections/AnalysisSections';
import StarList from '@/components/chart/StarList/StarList';
import StudyNotice from '@/components/terms/StudyNotice/StudyNotice';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import { formatPillar } from '@/content/characters';
import { getSexagenaryIndex, type PillarAnalysis } from '@/engine';
import { useSetting } from '@/hooks/useSettings';
import MajorLuckOrder from '../MajorLuckOrder/MajorLuckOrder';

interface DatelessAnalysisProps {
    analysis: PillarAnalysis;
}

/** The cards, other than the board, that need no birth date. */
export default memo(function DatelessAnalysis({ analysis }: DatelessAnalysisProps) {
    const { t } = useTranslation('eightCharacters');
    const router = useRouter();
    const script = useSetting('script');
    const { pillars, gender } = analysis;

    return (
        <>
            <MajorLuckOrder pillars={pillars} gender={gender} />
            <StarList analysis={analysis} />
            <Card>
                <ListRow
                    role="link"
                    icon="person-outline"
                    title={t('dayPillar.title', { pillar: formatPillar(pillars.day, script) })}
                    description={t('dayPillar.description')}
                    onPress={() => router.navigate(`/day-pillar/${getSexagenaryIndex(pillars.day)}`)}
                />
            </Card>
            <AnalysisSections pillars={pillars} />
            <StudyNotice />
        </>
    );
});
