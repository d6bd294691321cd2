import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import Touchable from '@/components/ui/Touchable/Touchable';
import { Sizes } from '@/Theme';
import type { ChartNote } from '@/types/chartNote';
import { styles } from './NoteCard.styles';

interface NoteCardProps {
    note: ChartNote;
    onPress: () => void;
}

export default function NoteCard({ note, onPress }: NoteCardProps) {
    const { t } = useTranslation('notes');

    return (
        <Touchable accessibilityHint={t('edit')} onPress={onPress} style={styles.card}>
            <View style={styles.header}>
                <AppText tone="secondary" isBold>
                    {note.date}
                </AppText>
                <Icon name="create-outline" size={Sizes.smallIcon} />
            </View>
            <AppText variant="reading">{note.text}</AppText>
        </Touchable>
    );
}
