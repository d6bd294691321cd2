import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import RadioList from '@/components/ui/RadioList/RadioList';
import { formatUtcOffset } from '@/content/working/timeFormat';
import type { ClockChange, ClockOffset } from '@/engine';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import FormNote from '../FormNote/FormNote';

interface ClockChangeFieldProps {
    clockChange: ClockChange;
    time: string;
}

/** Explains a skipped clock time, or offers the two readings of a repeated one. */
export default function ClockChangeField({ clockChange, time }: ClockChangeFieldProps) {
    const { t } = useTranslation('chartInput');
    const { control } = useFormContext<ChartFormValues>();
    const { field } = useController({ control, name: 'secondOccurrence' });

    function describeOffset({ utcOffsetMs, daylightSavingMs }: ClockOffset): string {
        const offset = formatUtcOffset(utcOffsetMs);
        return t(daylightSavingMs === 0 ? 'clockChange.standardTime' : 'clockChange.daylightSaving', { offset });
    }

    if (clockChange.kind === 'skipped') {
        const offset = formatUtcOffset(clockChange.before.utcOffsetMs);
        return <FormNote termKey="time.clockChange" message={t('clockChange.skipped', { time, offset })} />;
    }

    return (
        <>
            <FormNote termKey="time.clockChange" message={t('clockChange.repeated', { time })} />
            <RadioList
                label={t('clockChange.question')}
                options={[
                    {
                        value: 'first',
                        label: t('clockChange.first', { time }),
                        description: describeOffset(clockChange.before),
                    },
                    {
                        value: 'second',
                        label: t('clockChange.second', { time }),
                        description: describeOffset(clockChange.after),
                    },
                ]}
                value={field.value ? 'second' : 'first'}
                onChange={(occurrence) => field.onChange(occurrence === 'second')}
            />
        </>
    );
}
