import { countCharacters } from '@contract/text';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KEYBOARD_TYPE } from '@/components/chartInput/NumericField/NumericField';
import PickerButton from '@/components/ui/PickerButton/PickerButton';
import Banner from '@/components/ui/Banner/Banner';
import ConfirmDialog from '@/components/ui/ConfirmDialog/ConfirmDialog';
import FormBody from '@/components/ui/FormBody/FormBody';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import Screen from '@/components/ui/Screen/Screen';
import TextField from '@/components/ui/TextField/TextField';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useNoteForm } from '@/hooks/useNoteForm';
import { parseTypedDate } from '@/services/chartForm/parseTypedDate';
import { type ChartNote, chartNoteSchema, NOTE_LENGTH } from '@/types/chartNote';
import type { ChartProfile } from '@/types/chartProfile';
import { styles } from './NoteForm.styles';

function getTextErrorKey(issueCode: string) {
    if (issueCode === 'too_big') {
        return 'errors.textTooLong';
    }
    return issueCode === 'too_small' ? 'errors.textRequired' : 'errors.textInvalid';
}

interface NoteFormProps {
    profile: ChartProfile;
    savedNote?: ChartNote;
}

export default function NoteForm({ profile, savedNote }: NoteFormProps) {
    const { t } = useTranslation(['notes', 'common']);
    const { control, writeError, dialogProps, goBack, submitForm, confirmAndDelete } = useNoteForm(
        profile.id,
        savedNote,
    );
    const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
    const { field: textField, fieldState: textState } = useController({ control, name: 'text' });
    const pickerDate = chartNoteSchema.shape.date.safeParse(parseTypedDate(dateField.value).value).data;
    const lengths = { length: countCharacters(textField.value), max: NOTE_LENGTH.max };

    return (
        <Screen>
            <TopBar title={t(savedNote ? 'edit' : 'add')} subtitle={profile.name} onBack={goBack}>
                {savedNote && (
                    <RoundButton
                        icon="trash-outline"
                        label={t('common:delete')}
                        onPress={() => confirmAndDelete(savedNote.id)}
                    />
                )}
                <RoundButton icon="checkmark" label={t('common:save')} onPress={submitForm} />
            </TopBar>
            <FormBody>
                {writeError && <Banner isError message={t(`errors.${writeError}`)} />}
                <TextField
                    label={t('date')}
                    value={dateField.value}
                    onChangeText={dateField.onChange}
                    error={dateState.error && t('errors.date')}
                    keyboardType={KEYBOARD_TYPE}
                    accessory={<PickerButton mode="date" value={pickerDate} onChange={dateField.onChange} />}
                />
                <TextField
                    label={t('text')}
                    value={textField.value}
                    onChangeText={textField.onChange}
                    hint={t('length', lengths)}
                    error={textState.error && t(getTextErrorKey(textState.error.type), lengths)}
                    multiline
                    autoFocus={!savedNote}
                    style={styles.text}
                />
            </FormBody>
            {dialogProps && <ConfirmDialog {...dialogProps} />}
        </Screen>
    );
}
