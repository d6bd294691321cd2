import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import NotFoundScreen from '@/components/shell/NotFoundScreen/NotFoundScreen';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import { listTopicEntries, STUDY_TOPICS } from '@/content/studyTopics';
import { useGoBack } from '@/hooks/useGoBack';
import DayPillarGrid from '../DayPillarGrid/DayPillarGrid';
import { styles } from '../StudyRow/StudyRow.styles';
import TermRow from '../TermRow/TermRow';

export default function TopicScreen() {
    const { t } = useTranslation('study');
    const { id } = useLocalSearchParams<{ id: string }>();
    const goBack = useGoBack('/study');
    const topic = STUDY_TOPICS.find((candidate) => candidate.id === id);
    if (!topic) {
        return <NotFoundScreen />;
    }

    return (
        <Screen>
            <TopBar title={t(`topics.${topic.id}.title`)} subtitle={t(`topics.${topic.id}.summary`)} onBack={goBack} />
            {topic.id === 'dayPillars' ? (
                <DayPillarGrid />
            ) : (
                <FlatList
                    data={listTopicEntries(topic)}
                    renderItem={({ item }) => <TermRow entry={item} hasExcerpt />}
                    contentContainerStyle={styles.list}
                />
            )}
        </Screen>
    );
}
