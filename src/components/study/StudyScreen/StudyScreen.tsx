import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '@/components/ui/Screen/Screen';
import TopBar from '@/components/ui/TopBar/TopBar';
import StudyResults from '../StudyResults/StudyResults';
import TopicList from '../TopicList/TopicList';

export default function StudyScreen() {
    const { t } = useTranslation(['study', 'common']);
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query.trim());

    return (
        <Screen hasTabBar hasSearch>
            <TopBar
                title={t('common:tabs.study')}
                search={{ query, onChangeQuery: setQuery, placeholder: t('searchPlaceholder') }}
            />
            {deferredQuery === '' ? <TopicList /> : <StudyResults query={deferredQuery} />}
        </Screen>
    );
}
