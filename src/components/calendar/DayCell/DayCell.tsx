import { memo } from 'react';
import PillarText from '@/components/terms/PillarText/PillarText';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import type { CalendarCell } from '@/content/calendarCells';
import type { CivilDate } from '@/engine';
import { styles } from './DayCell.styles';

const SUNDAY = 0;
const SATURDAY = 6;
/** These names fill a narrow cell at their base size. The cards below the grid repeat them in scalable text. */
const EVENT_TEXT_PROPS = { variant: 'micro', allowFontScaling: false } as const;

interface DayCellProps {
    cell: CalendarCell;
    isSelected: boolean;
    onSelect: (date: CivilDate) => void;
}

export default memo(function DayCell({ cell, isSelected, onSelect }: DayCellProps) {
    const { day, isToday, label, lunarText, solarTermText, holidayText } = cell;

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onSelect(day.date)}
            style={[styles.cell, isSelected && styles.selected]}
        >
            <AppText
                isBold
                isDense
                style={[
                    day.weekday === SATURDAY && styles.saturday,
                    (day.weekday === SUNDAY || holidayText !== null) && styles.holiday,
                    isToday && styles.today,
                ]}
            >
                {day.date.day}
            </AppText>
            <PillarText pillar={day.pillar} />
            {lunarText !== null && (
                <AppText variant="micro" tone="secondary" isDense>
                    {lunarText}
                </AppText>
            )}
            {solarTermText !== null && (
                <AppText {...EVENT_TEXT_PROPS} numberOfLines={2} style={styles.solarTerm}>
                    {solarTermText}
                </AppText>
            )}
            {holidayText !== null && (
                <AppText {...EVENT_TEXT_PROPS} numberOfLines={1} style={styles.holiday}>
                    {holidayText}
                </AppText>
            )}
        </Touchable>
    );
});
