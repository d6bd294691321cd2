import type { ReactNode } from 'react';
import { View } from 'react-native';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import type { Concept } from '@/types/concept';
import { styles } from './LuckHeading.styles';

interface LuckHeadingProps {
    concept: Concept;
    /** Drawn at the right of the title. */
    children: ReactNode;
}

export default function LuckHeading({ concept, children }: LuckHeadingProps) {
    return (
        <View style={styles.row}>
            <TermHeading concept={concept} />
            {children}
        </View>
    );
}
