import { View } from 'react-native';
import AppText, { type AppTextProps } from '../AppText/AppText';
import { styles } from './RowText.styles';

interface RowTextProps {
    title: string;
    description?: string;
    tone?: AppTextProps['tone'];
}

/** The title and description that fill the free width of a row. */
export default function RowText({ title, description, tone }: RowTextProps) {
    return (
        <View style={styles.column}>
            <AppText variant="reading" tone={tone}>
                {title}
            </AppText>
            {description !== undefined && <AppText tone="secondary">{description}</AppText>}
        </View>
    );
}
