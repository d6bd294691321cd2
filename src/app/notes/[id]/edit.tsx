export { default } from '@/components/notes/NoteEditorScreen/NoteEditorScreen';
