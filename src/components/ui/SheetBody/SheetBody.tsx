import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { styles } from './SheetBody.styles';

interface SheetBodyProps {
    children: ReactNode;
}

export default function SheetBody({ children }: SheetBodyProps) {
    return (
        <ScrollView keyboardShouldPersistTaps="handled">
            {/* Claims the touch before the sheet's swipe responder does, which would block scrolling. */}
            <View onStartShouldSetResponder={() => true} style={styles.content}>
                {children}
            </View>
        </ScrollView>
    );
}
