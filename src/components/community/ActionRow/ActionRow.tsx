import { View } from 'react-native';
import Chip from '@/components/ui/Chip/Chip';
import { styles } from '@/components/ui/ListRow/ListRow.styles';
import RowText from '@/components/ui/RowText/RowText';

interface ActionRowProps {
    title: string;
    description?: string;
    actionLabel: string;
    onAction: () => void;
}

/** A row of text with one action at its right. */
export default function ActionRow({ title, description, actionLabel, onAction }: ActionRowProps) {
    return (
        <View style={styles.row}>
            <RowText title={title} description={description} />
            <Chip label={actionLabel} aria-label={`${actionLabel}: ${title}`} onPress={onAction} />
        </View>
    );
}
