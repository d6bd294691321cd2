import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { styles } from './ScrollBody.styles';

interface ScrollBodyProps extends ScrollViewProps {
    ref?: Ref<ScrollView>;
}

/** The scrolling column of cards under a `TopBar`. Screens with text fields use `FormBody`. */
export default function ScrollBody(scrollViewProps: ScrollBodyProps) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...scrollViewProps} />
    );
}
