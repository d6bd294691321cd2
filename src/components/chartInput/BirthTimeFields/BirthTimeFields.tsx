import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { formatDate, formatDateTime, formatTime } from '@/content/dateFormat';
import { useBirthPreview } from '@/hooks/useBirthPreview';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import { parseTypedTime } from '@/services/chartForm/parseTypedTime';
import ClockChangeField from '../ClockChangeField/ClockChangeField';
import NumericField from '../NumericField/NumericField';
import PickerButton from '@/components/ui/PickerButton/PickerButton';

export default function BirthTimeFields() {
    const { t } = useTranslation('chartInput');
    const { control, clearErrors, setValue } = useFormContext<ChartFormValues>();
    const { field: hourUnknownField } = useController({ control, name: 'isHourUnknown' });
    const time = parseTypedTime(useWatch({ control, name: 'birthTime' })).value;
    const clock = useBirthPreview()?.evidence.clock;

    /** Repeats the time on a 12-hour clock, which reveals a "2:30" that was meant as afternoon. */
    function getHint(): string {
        if (!clock) {
            return t('time.hint');
        }
        const { clockDateTime, correctedDateTime } = clock;
        const clockTime = t(clockDateTime.hour < 12 ? 'time.am' : 'time.pm', {
            hour: clockDateTime.hour % 12 || 12,
            minute: String(clockDateTime.minute).padStart(2, '0'),
        });
        const isSameDate = formatDate(correctedDateTime) === formatDate(clockDateTime);
        const correctedTime = isSameDate ? formatTime(correctedDateTime) : formatDateTime(correctedDateTime);
        return correctedTime === time ? clockTime : t('time.corrected', { clockTime, correctedTime });
    }

    function handleChangeHourUnknown(isHourUnknown: boolean) {
        hourUnknownField.onChange(isHourUnknown);
        clearErrors('birthTime');
    }

    return (
        <>
            {!hourUnknownField.value && (
                <NumericField
                    name="birthTime"
                    label={t('time.label')}
                    placeholder="HHMM"
                    hint={getHint()}
                    canonicalText={time}
                    completeDigitCount={'HHMM'.length}
                    accessory={
                        <PickerButton
                            mode="time"
                            value={time}
                            onChange={(value) =>
                                setValue('birthTime', value, { shouldDirty: true, shouldValidate: true })
                            }
                        />
                    }
                />
            )}
            {clock?.clockChange && (
                <ClockChangeField clockChange={clock.clockChange} time={formatTime(clock.clockDateTime)} />
            )}
            <SwitchRow title={t('time.unknown')} value={hourUnknownField.value} onChange={handleChangeHourUnknown} />
        </>
    );
}
