import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card/Card';
import ListRow from '@/components/ui/ListRow/ListRow';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import { STUDY_PARTS, STUDY_TOPICS } from '@/content/studyTopics';
import TopicRow from '../TopicRow/TopicRow';
import { styles } from './TopicList.styles';

export default memo(function TopicList() {
    const { t } = useTranslation('study');
    const router = useRouter();

    return (
        <ScrollBody>
            <ListRow
                icon="grid"
                title={t('eightCharacters.title')}
                description={t('eightCharacters.description')}
                onPress={() => router.navigate('/eight-characters')}
                style={styles.featuredRow}
            />
            {STUDY_PARTS.map((part) => (
                <Card key={part} title={t(`parts.${part}`)}>
                    {STUDY_TOPICS.filter((topic) => topic.part === part).map((topic) => (
                        <TopicRow key={topic.id} topic={topic} />
                    ))}
                </Card>
            ))}
        </ScrollBody>
    );
});
