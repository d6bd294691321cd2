import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';
import Modal, { type ModalProps } from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ControlColorContext } from '@/hooks/useControlColor';
import { Colors, Durations } from '@/Theme';
import { styles } from './Overlay.styles';

interface OverlayProps extends Partial<Omit<ModalProps, 'onModalHide'>> {
    label: string;
    onClose: () => void;
    /** Called once the native modal is gone, so that another can be presented. */
    onHidden?: () => void;
    children: ReactNode;
}

function MountedOverlay({ label, onClose, onHidden, children, ...modalProps }: OverlayProps) {
    const { t } = useTranslation();
    const frame = useSafeAreaFrame();
    const isOpening = useRef(false);
    // `onModalHide` fires before iOS has dismissed the view controller; `onDismiss` exists only on iOS.
    const hiddenHandlers = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };

    function handleWillShow() {
        isOpening.current = true;
        Keyboard.dismiss();
    }

    function handleShow() {
        isOpening.current = false;
    }

    function handleBackdropPress() {
        // The second tap of a double tap lands on the backdrop during the opening animation.
        if (!isOpening.current) {
            onClose();
        }
    }

    return (
        <Modal
            aria-label={label}
            onBackButtonPress={onClose}
            onModalWillShow={handleWillShow}
            onModalShow={handleShow}
            customBackdrop={
                <Pressable
                    role="button"
                    aria-label={t('dismiss')}
                    onPress={handleBackdropPress}
                    style={styles.backdrop}
                />
            }
            deviceWidth={frame.width}
            deviceHeight={frame.height}
            animationInTiming={Durations.transition}
            animationOutTiming={Durations.transition}
            backdropTransitionInTiming={Durations.transition}
            backdropTransitionOutTiming={Durations.transition}
            useNativeDriverForBackdrop
            statusBarTranslucent
            {...hiddenHandlers}
            {...modalProps}
        >
            <ControlColorContext value={Colors.card}>{children}</ControlColorContext>
        </Modal>
    );
}

/**
 * The modal layer shared by `Sheet` and `ConfirmDialog`. The backdrop and Android's back button close it.
 * It is mounted only from opening until the end of the closing animation.
 */
export default function Overlay({ onHidden, ...overlayProps }: OverlayProps) {
    const [isMounted, setIsMounted] = useState(false);
    // Only mounting is a background render. Updates stay synchronous, as controlled text fields require.
    const isDeferredVisible = useDeferredValue(overlayProps.isVisible, false);
    if (overlayProps.isVisible && isDeferredVisible && !isMounted) {
        setIsMounted(true);
    }

    function handleHidden() {
        setIsMounted(false);
        onHidden?.();
    }

    return isMounted ? <MountedOverlay {...overlayProps} onHidden={handleHidden} /> : null;
}
