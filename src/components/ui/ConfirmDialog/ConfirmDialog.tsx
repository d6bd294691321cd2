import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../AppText/AppText';
import Button from '../Button/Button';
import Overlay from '../Overlay/Overlay';
import { styles } from './ConfirmDialog.styles';

interface ConfirmDialogProps {
    isOpen: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    isBusy?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
    /** Called after the closing animation. */
    onHidden?: () => void;
}

export default function ConfirmDialog({
    isOpen,
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    isBusy,
    onConfirm,
    onCancel,
    onHidden,
}: ConfirmDialogProps) {
    const { t } = useTranslation();

    return (
        <Overlay
            isVisible={isOpen}
            label={title}
            onClose={onCancel}
            onHidden={onHidden}
            animationIn="fadeIn"
            animationOut="fadeOut"
        >
            <View onAccessibilityEscape={onCancel} style={styles.dialog}>
                <ScrollView contentContainerStyle={styles.text}>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    <AppText variant="reading">{message}</AppText>
                </ScrollView>
                <View style={styles.actions}>
                    <Button
                        label={cancelLabel ?? t('cancel')}
                        variant="secondary"
                        onPress={onCancel}
                        style={styles.action}
                    />
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'destructive' : 'primary'}
                        isBusy={isBusy}
                        // The dialog stays on screen while it fades out; a second press must not confirm twice.
                        onPress={isOpen ? onConfirm : undefined}
                        style={styles.action}
                    />
                </View>
            </View>
        </Overlay>
    );
}
