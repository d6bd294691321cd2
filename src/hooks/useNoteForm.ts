import { zodResolver } from '@hookform/resolvers/zod';
import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseTypedDate } from '@/services/chartForm/parseTypedDate';
import { LibraryFullError } from '@/services/library/limits';
import type { AppThunk } from '@/store/appStore';
import { deleteNote, saveNote } from '@/store/notesSlice';
import { type ChartNote, chartNoteSchema } from '@/types/chartNote';
import { useAppDispatch } from './useAppStore';
import { useConfirmation } from './useConfirmation';
import { useDiscardGuard } from './useDiscardGuard';
import { useGoBack } from './useGoBack';

const noteFormSchema = z.object({
    date: z
        .string()
        .overwrite((text) => parseTypedDate(text).value ?? text)
        .pipe(chartNoteSchema.shape.date),
    text: chartNoteSchema.shape.text,
});

type WriteError = 'saveFailed' | 'deleteFailed' | 'full';

/** The form of a new note, or of `savedNote`. `dialogProps` goes to a `ConfirmDialog`. */
export function useNoteForm(chartId: string, savedNote: ChartNote | undefined) {
    const { t } = useTranslation(['notes', 'common']);
    const dispatch = useAppDispatch();
    const goBack = useGoBack(`/notes/${chartId}`);
    const { requestConfirmation, dialogProps } = useConfirmation();
    const [writeError, setWriteError] = useState<WriteError | null>(null);
    const isWriteStarted = useRef(false);
    const { control, formState, handleSubmit } = useForm({
        resolver: zodResolver(noteFormSchema),
        defaultValues: {
            date: savedNote?.date ?? formatISO(new Date(), { representation: 'date' }),
            text: savedNote?.text ?? '',
        },
    });
    const leaveWithoutAsking = useDiscardGuard(formState.isDirty, requestConfirmation);

    /** Ignores a second call unless the first has failed, so that a double tap writes once. */
    async function writeAndLeave(write: AppThunk<Promise<void>>, failure: WriteError) {
        if (isWriteStarted.current) {
            return;
        }
        isWriteStarted.current = true;
        try {
            await dispatch(write);
            leaveWithoutAsking(goBack);
        } catch (error) {
            isWriteStarted.current = false;
            setWriteError(error instanceof LibraryFullError ? 'full' : failure);
        }
    }

    function saveValues(values: z.output<typeof noteFormSchema>) {
        const now = new Date().toISOString();
        const identity = savedNote ?? { id: randomUUID(), chartId, createdAt: now };
        return writeAndLeave(saveNote({ ...identity, ...values, updatedAt: now }), 'saveFailed');
    }

    async function confirmAndDelete(noteId: string) {
        const question = { title: t('delete.title'), message: t('delete.message'), confirmLabel: t('common:delete') };
        if (await requestConfirmation({ ...question, isDestructive: true })) {
            await writeAndLeave(deleteNote(noteId), 'deleteFailed');
        }
    }

    return { control, writeError, dialogProps, goBack, submitForm: () => handleSubmit(saveValues)(), confirmAndDelete };
}
