import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Segments from '@/components/ui/Segments/Segments';
import { formatDate } from '@/content/dateFormat';
import { CALENDAR_TYPES, type CalendarType, DEFAULT_TIME_ZONE } from '@/engine';
import { useBirthPreview } from '@/hooks/useBirthPreview';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import { parseTypedDate } from '@/services/chartForm/parseTypedDate';
import NumericField from '../NumericField/NumericField';
import PickerButton from '@/components/ui/PickerButton/PickerButton';

/** The calendar conversion must not wait for a valid time and place. */
const DATE_ONLY = { isHourUnknown: true, longitude: '0', timeZone: DEFAULT_TIME_ZONE };

export default function BirthDateFields() {
    const { t } = useTranslation('chartInput');
    const { control, setFocus, setValue, trigger } = useFormContext<ChartFormValues>();
    const { field: calendarField } = useController({ control, name: 'calendarType' });
    const [dateText, isHourUnknown] = useWatch({ control, name: ['birthDate', 'isHourUnknown'] });
    const preview = useBirthPreview(DATE_ONLY);
    const isSolar = calendarField.value === 'solar';

    function handleChangeCalendar(calendarType: CalendarType) {
        calendarField.onChange(calendarType);
        if (dateText !== '') {
            void trigger('birthDate');
        }
    }

    function getHint(): string {
        if (!preview) {
            return t('date.hint');
        }
        const { solarDate, lunarDate } = preview.evidence;
        return isSolar
            ? t(lunarDate.leap ? 'date.asLunarLeap' : 'date.asLunar', { date: formatDate(lunarDate) })
            : t('date.asSolar', { date: formatDate(solarDate) });
    }

    return (
        <>
            <Segments
                label={t('calendar.label')}
                isLabelHidden
                options={CALENDAR_TYPES.map((value) => ({ value, label: t(`calendar.${value}`) }))}
                value={calendarField.value}
                onChange={handleChangeCalendar}
            />
            <NumericField
                name="birthDate"
                label={t('date.label')}
                placeholder="YYYYMMDD"
                hint={getHint()}
                canonicalText={parseTypedDate(dateText).value}
                completeDigitCount={'YYYYMMDD'.length}
                returnKeyType={isHourUnknown ? 'done' : 'next'}
                submitBehavior={isHourUnknown ? 'blurAndSubmit' : 'submit'}
                onSubmitEditing={isHourUnknown ? undefined : () => setFocus('birthTime')}
                accessory={
                    isSolar && (
                        <PickerButton
                            mode="date"
                            value={preview?.birth.birthDate}
                            onChange={(date) =>
                                setValue('birthDate', date, { shouldDirty: true, shouldValidate: true })
                            }
                        />
                    )
                }
            />
        </>
    );
}
