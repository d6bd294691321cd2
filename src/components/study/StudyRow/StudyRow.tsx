import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import { styles } from './StudyRow.styles';

interface StudyRowProps {
    title: string;
    otherNames: string;
    category: string;
    /** The start of the explanation, cut after two lines. */
    excerpt?: string;
    tiles?: ReactNode;
    testID: string;
    onPress: () => void;
}

export default function StudyRow({ title, otherNames, category, excerpt, tiles, testID, onPress }: StudyRowProps) {
    return (
        <Touchable testID={testID} aria-label={`${title}, ${category}`} onPress={onPress} style={styles.row}>
            <View style={styles.heading}>
                {tiles}
                <View style={styles.names}>
                    <AppText variant="subtitle">{title}</AppText>
                    <AppText tone="secondary">{otherNames}</AppText>
                </View>
                <AppText variant="caption" tone="secondary" style={styles.category}>
                    {category}
                </AppText>
            </View>
            {excerpt !== undefined && <AppText numberOfLines={2}>{excerpt}</AppText>}
        </Touchable>
    );
}
