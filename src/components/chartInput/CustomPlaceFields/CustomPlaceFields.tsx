import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { searchTimeZones, type TimeZoneOption } from '@/content/placeSearch';
import { useBirthPreview } from '@/hooks/useBirthPreview';
import { useLanguage } from '@/hooks/useLanguage';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import FormNote from '../FormNote/FormNote';
import NumericField from '../NumericField/NumericField';
import type { SelectOption } from '../OptionList/OptionList';
import SearchSelect from '../SearchSelect/SearchSelect';

const EXAMPLE_PLACE_COUNT = 3;
/** Western China, the farthest land from its zone's meridian, is just over 3 hours from it. */
const MAX_PLAUSIBLE_CORRECTION_MS = 3.25 * 60 * 60 * 1000;

export default function CustomPlaceFields() {
    const { t } = useTranslation('chartInput');
    const language = useLanguage();
    const { control, clearErrors } = useFormContext<ChartFormValues>();
    const { field, fieldState } = useController({ control, name: 'timeZone' });
    const correctionMs = useBirthPreview()?.evidence.clock?.longitudeCorrectionMs ?? 0;

    function toOption({ timeZone, places }: TimeZoneOption): SelectOption {
        const placeNames = places.slice(0, EXAMPLE_PLACE_COUNT).map(({ name }) => name[language]);
        return { id: timeZone, title: timeZone.replace(/_/g, ' '), description: placeNames.join(', ') || undefined };
    }

    function handleSelectTimeZone(timeZone: string) {
        field.onChange(timeZone);
        clearErrors('timeZone');
    }

    return (
        <>
            <NumericField name="longitude" label={t('longitude.label')} hint={t('longitude.hint')} />
            <SearchSelect
                label={t('timeZone.label')}
                selectedOption={
                    field.value
                        ? toOption({ timeZone: field.value, places: [] })
                        : { id: '', title: t('timeZone.none') }
                }
                searchItems={searchTimeZones}
                toOption={toOption}
                searchPlaceholder={t('timeZone.search')}
                emptyMessage={t('timeZone.noResults')}
                hint={t('timeZone.hint')}
                error={fieldState.error?.message}
                onSelect={handleSelectTimeZone}
            />
            {Math.abs(correctionMs) > MAX_PLAUSIBLE_CORRECTION_MS && (
                <FormNote termKey="time.trueSolarTime" message={t('longitude.farFromZone')} />
            )}
        </>
    );
}
