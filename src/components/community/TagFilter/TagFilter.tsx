import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Chip from '@/components/ui/Chip/Chip';
import { styles } from './TagFilter.styles';

interface TagFilterProps {
    tags: string[];
    selectedTag: string | undefined;
    onSelect: (tag: string | undefined) => void;
}

export default function TagFilter({ tags, selectedTag, onSelect }: TagFilterProps) {
    const { t } = useTranslation('community');
    // The selected tag comes first, so that it is in view even when a post's tag selected it.
    const listedTags = selectedTag === undefined ? tags : [selectedTag, ...tags.filter((tag) => tag !== selectedTag)];

    if (listedTags.length === 0) {
        return null;
    }
    return (
        <View role="radiogroup" aria-label={t('feed.tagFilter')}>
            <ScrollView
                key={selectedTag}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.row}
            >
                {[undefined, ...listedTags].map((tag) => (
                    <Chip
                        key={tag ?? ''}
                        role="radio"
                        label={tag === undefined ? t('feed.allTags') : `#${tag}`}
                        isSelected={tag === selectedTag}
                        onPress={() => onSelect(tag)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
