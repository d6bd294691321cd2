import { useLocalSearchParams } from 'expo-router';
import NoteForm from '../NoteForm/NoteForm';
import NotesGate from '../NotesGate/NotesGate';

export default function NoteEditorScreen() {
    const { id, noteId } = useLocalSearchParams<{ id: string; noteId?: string }>();

    return (
        <NotesGate chartId={id}>
            {(profile, notes) => <NoteForm profile={profile} savedNote={notes.find((note) => note.id === noteId)} />}
        </NotesGate>
    );
}
