import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import Button from '../Button/Button';
import RoundButton from '../RoundButton/RoundButton';
import Sheet from '../Sheet/Sheet';
import SheetBody from '../SheetBody/SheetBody';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import type { PickerMode } from '@/services/DateTimePicker';
import { styles } from './PickerButton.styles';

const DEFAULT_VALUES = { date: '1990-01-01', time: '12:00' };
const ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface PickerButtonProps {
    mode: PickerMode;
    /** `undefined` while the field has no valid value. */
    value: string | undefined;
    onChange: (value: string) => void;
}

/** Opens the platform's date or time picker. */
export default function PickerButton({ mode, value = DEFAULT_VALUES[mode], onChange }: PickerButtonProps) {
    const { t } = useTranslation();
    const language = useLanguage();
    const { dateTimePicker } = useServices();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [pendingValue, setPendingValue] = useState(value);

    function handleOpen() {
        Keyboard.dismiss();
        if (dateTimePicker.presentation === 'dialog') {
            dateTimePicker.openDialog({ mode, value, language, onChange });
        } else {
            setPendingValue(value);
            setIsSheetOpen(true);
        }
    }

    function handleDone() {
        onChange(pendingValue);
        setIsSheetOpen(false);
    }

    return (
        <>
            <RoundButton icon={ICONS[mode]} label={t(`picker.${mode}`)} onPress={handleOpen} />
            {dateTimePicker.presentation === 'inline' && (
                <Sheet isOpen={isSheetOpen} title={t(`picker.${mode}`)} onClose={() => setIsSheetOpen(false)}>
                    <SheetBody>
                        <View style={styles.picker}>
                            <dateTimePicker.InlinePicker
                                mode={mode}
                                value={pendingValue}
                                language={language}
                                onChange={setPendingValue}
                            />
                        </View>
                        <Button label={t('done')} onPress={handleDone} />
                    </SheetBody>
                </Sheet>
            )}
        </>
    );
}
