import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { type Branch, BRANCHES, type ComputedChart } from '@/engine';
import StudyTextCard from '../StudyTextCard/StudyTextCard';
import TangStars from '../TangStars/TangStars';

interface TangChartCardProps {
    dayBranch: Branch;
    chart?: ComputedChart;
    branchStarText: string;
}

export default function TangChartCard({ dayBranch, chart, branchStarText }: TangChartCardProps) {
    const { t } = useTranslation('dayPillar');

    return (
        <StudyTextCard termKey="basics.tangChart" text={branchStarText} note={t('notes.tang')}>
            {chart && <TangStars chart={chart} />}
            <ChipGroup>
                <AppText tone="secondary">{t('tang.branchStar')}</AppText>
                <TermChip concept={{ key: `tangStar.${BRANCHES[dayBranch]}` }} />
            </ChipGroup>
        </StudyTextCard>
    );
}
