import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Chip from '@/components/ui/Chip/Chip';
import Icon from '@/components/ui/Icon/Icon';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Sheet from '@/components/ui/Sheet/Sheet';
import Touchable from '@/components/ui/Touchable/Touchable';
import { formatMonthTitle } from '@/content/calendarFormat';
import { addMonths, type CivilMonth } from '@/engine';
import { Colors, FontSizes } from '@/Theme';
import MonthPicker from '../MonthPicker/MonthPicker';
import { styles } from './MonthNavigation.styles';

interface MonthNavigationProps {
    month: CivilMonth;
    /** The month that holds today. */
    currentMonth: CivilMonth;
    onStep: (monthCount: number) => void;
    onSelect: (month: CivilMonth) => void;
}

export default function MonthNavigation({ month, currentMonth, onStep, onSelect }: MonthNavigationProps) {
    const { t } = useTranslation('calendar');
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const title = formatMonthTitle(t, month);
    const isFirstMonth = addMonths(month, -1) === null;
    const isLastMonth = addMonths(month, 1) === null;

    function handlePick(pickedMonth: CivilMonth) {
        setIsPickerOpen(false);
        onSelect(pickedMonth);
    }

    return (
        <View>
            <View style={styles.row}>
                <Touchable
                    aria-label={t('picker.open', { month: title })}
                    onPress={() => setIsPickerOpen(true)}
                    style={styles.titleButton}
                >
                    <AppText variant="subtitle" aria-live="polite" isDense style={styles.title}>
                        {title}
                    </AppText>
                    <Icon name="chevron-down" size={FontSizes.subtitle} color={Colors.accent} />
                </Touchable>
                <Chip label={t('today')} isDense onPress={() => onSelect(currentMonth)} style={styles.today} />
                <RoundButton
                    icon="chevron-back"
                    label={t('previousMonth')}
                    disabled={isFirstMonth}
                    onPress={() => onStep(-1)}
                />
                <RoundButton
                    icon="chevron-forward"
                    label={t('nextMonth')}
                    disabled={isLastMonth}
                    onPress={() => onStep(1)}
                />
            </View>
            {(isFirstMonth || isLastMonth) && (
                <AppText role="status" tone="secondary" style={styles.rangeNote}>
                    {t(isFirstMonth ? 'rangeStart' : 'rangeEnd', { month: title })}
                </AppText>
            )}
            <Sheet isOpen={isPickerOpen} title={t('picker.title')} onClose={() => setIsPickerOpen(false)}>
                <MonthPicker value={month} onPick={handlePick} />
            </Sheet>
        </View>
    );
}
