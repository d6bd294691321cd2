import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PickerButton from '@/components/ui/PickerButton/PickerButton';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import Chip from '@/components/ui/Chip/Chip';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import { formatDate, formatDateTime } from '@/content/dateFormat';
import {
    findAdjacentInstant,
    getMiddayInstant,
    getMiddleDate,
    type PeriodSpan,
    toLocalDateTime,
    toSolarDate,
} from '@/engine';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { styles } from './PeriodStepper.styles';

const TILE_SIZE = 32;
const STEPS = { previous: { step: -1, icon: 'chevron-back' }, next: { step: 1, icon: 'chevron-forward' } } as const;

interface PeriodStepperProps {
    span: PeriodSpan;
    isCurrent: boolean;
    onSelectInstant: (instant: number | null) => void;
}

export default function PeriodStepper({ span, isCurrent, onSelectInstant }: PeriodStepperProps) {
    const { t } = useTranslation('compass');
    const { profile } = useCurrentChart();
    const toLocal = (instant: number) => toLocalDateTime(instant, profile.timeZone);
    const handlePickDate = (date: string) => onSelectInstant(getMiddayInstant(toSolarDate(date, 'solar'), profile));

    const renderStepButton = (name: keyof typeof STEPS) => {
        const instant = findAdjacentInstant(span, STEPS[name].step, profile);
        return (
            <RoundButton
                icon={STEPS[name].icon}
                label={t(`${name}.${span.unit}`)}
                disabled={instant === null}
                onPress={() => onSelectInstant(instant)}
            />
        );
    };

    return (
        <Card testID="period-stepper" style={styles.card}>
            <View style={styles.controls}>
                {renderStepButton('previous')}
                <TermTile kind="stem" index={span.pillar.stem} size={TILE_SIZE} />
                <TermTile kind="branch" index={span.pillar.branch} size={TILE_SIZE} />
                {renderStepButton('next')}
                <Chip
                    role="radio"
                    label={t('now')}
                    isSelected={isCurrent}
                    onPress={() => onSelectInstant(null)}
                    style={styles.now}
                />
                <PickerButton mode="date" value={formatDate(getMiddleDate(span, profile))} onChange={handlePickDate} />
            </View>
            <AppText tone="secondary" style={styles.range}>
                {`${formatDateTime(toLocal(span.startInstant))} – ${formatDateTime(toLocal(span.endInstant))}`}
            </AppText>
        </Card>
    );
}
