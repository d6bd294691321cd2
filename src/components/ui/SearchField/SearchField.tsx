import { TextInput } from 'react-native';
import { DENSE_MAX_FONT_SCALE } from '@/Constants';
import { Colors } from '@/Theme';
import { styles } from './SearchField.styles';

export interface SearchFieldProps {
    query: string;
    onChangeQuery: (query: string) => void;
    placeholder: string;
    autoFocus?: boolean;
}

export default function SearchField({ query, onChangeQuery, placeholder, autoFocus }: SearchFieldProps) {
    return (
        <TextInput
            role="searchbox"
            aria-label={placeholder}
            value={query}
            onChangeText={onChangeQuery}
            placeholder={placeholder}
            placeholderTextColor={Colors.textSecondary}
            selectionColor={Colors.accent}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            style={styles.input}
        />
    );
}
