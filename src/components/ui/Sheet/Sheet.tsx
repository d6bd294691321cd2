import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Sizes } from '@/Theme';
import AppText from '../AppText/AppText';
import Overlay from '../Overlay/Overlay';
import RoundButton from '../RoundButton/RoundButton';
import { styles } from './Sheet.styles';

interface SheetProps {
    isOpen: boolean;
    title: string;
    subtitle?: string;
    onClose: () => void;
    /** Adds a back button, which Android's back button then follows instead of closing. */
    onBack?: () => void;
    /** Called after the closing animation. iOS presents one modal at a time, so open the next one here. */
    onHidden?: () => void;
    /** For a sheet with a text field: its height ignores the content, which stays above the keyboard. */
    isFullHeight?: boolean;
    /** A `SheetBody`, or a list of `Touchable` rows. */
    children: ReactNode;
}

export default function Sheet({
    isOpen,
    title,
    subtitle,
    onClose,
    onBack,
    onHidden,
    isFullHeight,
    children,
}: SheetProps) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const topOffset = insets.top + Sizes.header;

    return (
        <Overlay
            isVisible={isOpen}
            label={title}
            onClose={onClose}
            onBackButtonPress={onBack ?? onClose}
            onHidden={onHidden}
            onSwipeComplete={onClose}
            swipeDirection="down"
            propagateSwipe
            style={[styles.modal, { paddingTop: topOffset }]}
        >
            <View
                onAccessibilityEscape={onClose}
                style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}
            >
                <View style={styles.handle} />
                <View style={[styles.header, onBack && styles.headerWithBack]}>
                    {onBack && (
                        <RoundButton icon="chevron-back" label={t('back')} color={Colors.text} onPress={onBack} />
                    )}
                    <View style={styles.titles}>
                        <AppText role="heading" aria-live="polite" variant="title">
                            {title}
                        </AppText>
                        {subtitle !== undefined && <AppText tone="secondary">{subtitle}</AppText>}
                    </View>
                    <RoundButton icon="close" label={t('close')} color={Colors.textSecondary} onPress={onClose} />
                </View>
                {isFullHeight ? (
                    // The view measures itself from its parent, which starts at `topOffset`.
                    <KeyboardAvoidingView
                        behavior="padding"
                        keyboardVerticalOffset={topOffset}
                        style={styles.fullHeight}
                    >
                        {children}
                    </KeyboardAvoidingView>
                ) : (
                    children
                )}
            </View>
        </Overlay>
    );
}
