import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import RadioList from '@/components/ui/RadioList/RadioList';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import { useSaveSettings, useSetting } from '@/hooks/useSettings';
import { CHART_SORTS, type ChartSort } from '@/types/settings';

function SortButton() {
    const { t } = useTranslation('library');
    const sort = useSetting('chartSort');
    const saveSettings = useSaveSettings();
    const [isOpen, setIsOpen] = useState(false);

    function handleOpen() {
        setIsOpen(true);
    }

    function handleChange(chartSort: ChartSort) {
        saveSettings({ chartSort });
        setIsOpen(false);
    }

    return (
        <>
            <RoundButton icon="filter" label={t('sort.title')} onPress={handleOpen} />
            <Sheet isOpen={isOpen} title={t('sort.title')} onClose={() => setIsOpen(false)}>
                <SheetBody>
                    <RadioList
                        label={t('sort.label')}
                        options={CHART_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
                        value={sort}
                        onChange={handleChange}
                    />
                </SheetBody>
            </Sheet>
        </>
    );
}

export default memo(SortButton);
