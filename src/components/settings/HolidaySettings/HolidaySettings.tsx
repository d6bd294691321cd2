import { HOLIDAY_COUNTRIES, type HolidayCountry } from '@contract/holidays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import RadioList from '@/components/ui/RadioList/RadioList';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';

export default function HolidaySettings() {
    const { t } = useTranslation('calendar');
    const saveSettings = useSaveSettings();
    const holidayCountry = useSetting('holidayCountry');
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function handleChange(country: HolidayCountry) {
        setIsSheetOpen(false);
        saveSettings({ holidayCountry: country });
    }

    return (
        <>
            <Card title={t('settings.title')}>
                <ListRow
                    title={t('settings.country')}
                    value={t(`countries.${holidayCountry}`)}
                    onPress={() => setIsSheetOpen(true)}
                />
            </Card>
            <Sheet isOpen={isSheetOpen} title={t('settings.country')} onClose={() => setIsSheetOpen(false)}>
                <SheetBody>
                    <RadioList
                        label={t('settings.prompt')}
                        options={HOLIDAY_COUNTRIES.map((value) => ({ value, label: t(`countries.${value}`) }))}
                        value={holidayCountry}
                        onChange={handleChange}
                    />
                </SheetBody>
            </Sheet>
        </>
    );
}
