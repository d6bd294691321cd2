import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { styles } from './SheetBody.styles';

interface SheetBodyProps {
    children: ReactNode;
}

/** Scrolls when its content overflows; otherwise a drag on it swipes the sheet closed. */
export default function SheetBody({ children }: SheetBodyProps) {
    const viewportHeight = useRef(0);
    const contentHeight = useRef(0);
    const hasOverflow = () => contentHeight.current - viewportHeight.current > 1;

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            onLayout={(event) => (viewportHeight.current = event.nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => (contentHeight.current = height)}
        >
            {/* Claims the touch before the sheet's swipe responder does, which would block scrolling. */}
            <View onStartShouldSetResponder={hasOverflow} style={styles.content}>
                {children}
            </View>
        </ScrollView>
    );
}
