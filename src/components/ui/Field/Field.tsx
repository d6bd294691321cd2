import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from '../AppText/AppText';
import { styles } from './Field.styles';

interface FieldProps {
    label?: string;
    /** Replaced by `error` when both are set. */
    hint?: string;
    error?: string;
    children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export default function Field({ label, hint, error, children }: FieldProps) {
    return (
        <View style={styles.field}>
            {label !== undefined && <AppText tone="secondary">{label}</AppText>}
            {children}
            {error !== undefined && (
                <AppText role="alert" aria-live="polite" tone="error">
                    {error}
                </AppText>
            )}
            {error === undefined && hint !== undefined && <AppText tone="secondary">{hint}</AppText>}
        </View>
    );
}
