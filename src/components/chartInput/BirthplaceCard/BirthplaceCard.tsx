import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import SwitchRow from '@/components/ui/SwitchRow/SwitchRow';
import { isAbroad, listPlaces } from '@/content/places';
import { searchPlaces } from '@/content/placeSearch';
import { useLanguage } from '@/hooks/useLanguage';
import type { ChartFormValues } from '@/services/chartForm/chartFormValues';
import type { Place } from '@/types/place';
import CustomPlaceFields from '../CustomPlaceFields/CustomPlaceFields';
import FormNote from '../FormNote/FormNote';
import type { SelectOption } from '../OptionList/OptionList';
import SearchSelect from '../SearchSelect/SearchSelect';

function findPlaceById(placeId: string | null): Place | undefined {
    return listPlaces().find(({ id }) => id === placeId);
}

export default function BirthplaceCard() {
    const { t } = useTranslation(['chartInput', 'settings']);
    const language = useLanguage();
    const { control, clearErrors, setValue } = useFormContext<ChartFormValues>();
    const { field: trueSolarField } = useController({ control, name: 'trueSolar' });
    const [placeId, timeZone, calendarType] = useWatch({ control, name: ['placeId', 'timeZone', 'calendarType'] });
    const isBirthAbroad = timeZone !== null && isAbroad(timeZone);
    const selectedPlace = findPlaceById(placeId);
    const customOption: SelectOption = { id: 'custom', title: t('place.custom'), icon: 'locate-outline' };

    function toOption({ id, name, region, longitude }: Place): SelectOption {
        const value = t(longitude < 0 ? 'longitude.west' : 'longitude.east', {
            degrees: Math.abs(longitude).toFixed(1),
        });
        return { id, title: name[language], description: region[language], value };
    }

    function handleSelect(optionId: string) {
        const place = findPlaceById(optionId);
        if (place === selectedPlace) {
            return;
        }
        // A custom place starts without a zone: inheriting Korea's would silently misread a foreign clock.
        setValue('timeZone', place?.timeZone ?? null, { shouldDirty: true });
        setValue('longitude', place ? String(place.longitude) : '', { shouldDirty: true });
        setValue('placeId', place?.id ?? null, { shouldDirty: true });
        clearErrors(['longitude', 'timeZone']);
    }

    return (
        <Card>
            <SearchSelect
                label={t('place.label')}
                selectedOption={selectedPlace ? toOption(selectedPlace) : customOption}
                pinnedOption={customOption}
                searchItems={searchPlaces}
                toOption={toOption}
                searchPlaceholder={t('place.search')}
                emptyMessage={t('place.noResults')}
                onSelect={handleSelect}
            />
            {!selectedPlace && <CustomPlaceFields />}
            {isBirthAbroad && <FormNote termKey="time.birthAbroad" message={t('place.abroad')} />}
            {isBirthAbroad && calendarType !== 'solar' && (
                <FormNote termKey="time.lunarCalendar" message={t('place.lunarAbroad')} />
            )}
            <SwitchRow
                title={t('settings:trueSolar.label')}
                description={t('settings:trueSolar.description')}
                value={trueSolarField.value}
                onChange={trueSolarField.onChange}
            />
        </Card>
    );
}
