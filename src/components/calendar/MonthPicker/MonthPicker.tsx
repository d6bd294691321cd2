import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '@/components/ui/Field/Field';
import OptionGrid from '@/components/ui/OptionGrid/OptionGrid';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { MONTH_KEYS } from '@/content/calendarFormat';
import { type CivilMonth, MAX_YEAR, MIN_YEAR } from '@/engine';

const YEAR_OPTIONS = Array.from({ length: MAX_YEAR - MIN_YEAR + 1 }, (_, index) => ({
    value: MIN_YEAR + index,
    label: String(MIN_YEAR + index),
}));
const DECADE_OPTIONS = YEAR_OPTIONS.filter(({ value }) => value === getDecade(value));

interface MonthPickerProps {
    value: CivilMonth;
    onPick: (month: CivilMonth) => void;
}

function getDecade(year: number): number {
    return year - (year % 10);
}

/** Reaches any supported month in three taps: decade, year, month. */
export default function MonthPicker({ value, onPick }: MonthPickerProps) {
    const { t } = useTranslation('calendar');
    const [year, setYear] = useState(value.year);
    const decade = getDecade(year);
    const monthOptions = MONTH_KEYS.map((key, index) => ({ value: index + 1, label: t(`shortMonths.${key}`) }));

    return (
        <SheetBody>
            <Field label={t('picker.decade')}>
                <OptionGrid
                    label={t('picker.decade')}
                    options={DECADE_OPTIONS}
                    columnCount={7}
                    value={decade}
                    onChange={setYear}
                />
            </Field>
            <Field label={t('picker.year')}>
                <OptionGrid
                    label={t('picker.year')}
                    options={YEAR_OPTIONS.filter((option) => getDecade(option.value) === decade)}
                    columnCount={5}
                    value={year}
                    onChange={setYear}
                />
            </Field>
            <Field label={t('picker.month')}>
                <OptionGrid
                    label={t('picker.month')}
                    options={monthOptions}
                    columnCount={6}
                    value={year === value.year ? value.month : undefined}
                    onChange={(month) => onPick({ year, month })}
                />
            </Field>
        </SheetBody>
    );
}
