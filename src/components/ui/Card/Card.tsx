import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ControlColorContext } from '@/hooks/useControlColor';
import { Colors } from '@/Theme';
import AppText from '../AppText/AppText';
import { styles } from './Card.styles';

interface CardProps extends ViewProps {
    /** A string is drawn as the heading; pass a `TermHeading` when the title is a glossary term. */
    title?: ReactNode;
    /** Drawn at the right of the title. */
    accessory?: ReactNode;
}

export default function Card({ title, accessory, style, children, ...viewProps }: CardProps) {
    return (
        <ControlColorContext value={Colors.bar}>
            <View style={[styles.card, style]} {...viewProps}>
                {title !== undefined && (
                    <View style={styles.titleRow}>
                        {typeof title === 'string' ? (
                            <AppText role="heading" variant="subtitle" style={styles.title}>
                                {title}
                            </AppText>
                        ) : (
                            title
                        )}
                        {accessory}
                    </View>
                )}
                {children}
            </View>
        </ControlColorContext>
    );
}
