import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import FloatingButton from '@/components/library/FloatingButton/FloatingButton';
import { styles as floatingButtonStyles } from '@/components/library/FloatingButton/FloatingButton.styles';
import Button from '@/components/ui/Button/Button';
import EmptyState from '@/components/ui/EmptyState/EmptyState';
import Screen from '@/components/ui/Screen/Screen';
import { styles as bodyStyles } from '@/components/ui/ScrollBody/ScrollBody.styles';
import TopBar from '@/components/ui/TopBar/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import NoteCard from '../NoteCard/NoteCard';
import NotesGate from '../NotesGate/NotesGate';

export default function NotesScreen() {
    const { t } = useTranslation('notes');
    const router = useRouter();
    const goBack = useGoBack();
    const { id } = useLocalSearchParams<{ id: string }>();
    const handleAdd = () => router.navigate(`/notes/${id}/edit`);
    const handleEdit = (noteId: string) => router.navigate(`/notes/${id}/edit?noteId=${noteId}`);

    return (
        <NotesGate chartId={id}>
            {(profile, notes) => (
                <Screen>
                    <TopBar title={t('title')} subtitle={profile.name} onBack={goBack} />
                    <FlatList
                        data={notes}
                        renderItem={({ item }) => <NoteCard note={item} onPress={() => handleEdit(item.id)} />}
                        contentContainerStyle={[bodyStyles.content, floatingButtonStyles.clearance]}
                        ListEmptyComponent={
                            <EmptyState
                                icon="document-text-outline"
                                title={t('empty.title')}
                                message={t('empty.message')}
                            >
                                <Button label={t('add')} icon="add" onPress={handleAdd} />
                            </EmptyState>
                        }
                    />
                    {notes.length > 0 && <FloatingButton label={t('add')} onPress={handleAdd} />}
                </Screen>
            )}
        </NotesGate>
    );
}
