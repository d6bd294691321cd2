import { useTranslation } from 'react-i18next';
import PillarTiles from '@/components/terms/PillarTiles/PillarTiles';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { formatPillarReading } from '@/content/characters';
import { formatPeriodYears } from '@/content/yearRange';
import type { Birth, MajorLuck } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { styles } from './AlignedPeriod.styles';

const TILE_SIZE = 26;

interface AlignedPeriodProps {
    birth: Birth;
    period: MajorLuck;
    /** Includes the margins. */
    height: number;
    isCurrent: boolean;
}

export default function AlignedPeriod({ birth, period, height, isCurrent }: AlignedPeriodProps) {
    const { t } = useTranslation('compare');
    const language = useLanguage();
    const startAge = t('luck.startAge', { age: period.startAge });
    const description = `${formatPillarReading(period, language)}, ${formatPeriodYears(period)}, ${startAge}`;

    return (
        <TermButton
            concept={{ key: 'luck.major', subject: { type: 'majorLuck', birth } }}
            aria-label={isCurrent ? `${description}, ${t('now')}` : description}
            style={[styles.period, isCurrent && styles.current, { height: height - 2 * styles.period.marginVertical }]}
        >
            <PillarTiles pillar={period} size={TILE_SIZE} />
            <AppText variant="caption" tone={isCurrent ? 'primary' : 'secondary'} isBold={isCurrent} isDense>
                {startAge}
            </AppText>
        </TermButton>
    );
}
