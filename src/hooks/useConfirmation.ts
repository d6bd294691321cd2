import { useCallback, useState } from 'react';

interface Question {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export type RequestConfirmation = (question: Question) => Promise<boolean>;

interface ConfirmationState {
    question: Question;
    /** `null` until the user answers. A tap while the dialog closes does not change it. */
    answer: boolean | null;
    resolve: (isConfirmed: boolean) => void;
}

/**
 * Asks questions through one `ConfirmDialog`, which takes `dialogProps`. An answer resolves after the dialog has
 * closed, so that the caller can navigate: iOS must not remove a screen that is still presenting a modal.
 */
export function useConfirmation() {
    const [state, setState] = useState<ConfirmationState | null>(null);

    const requestConfirmation = useCallback<RequestConfirmation>((question) => {
        return new Promise((resolve) => setState({ question, answer: null, resolve }));
    }, []);

    const dialogProps = state && {
        ...state.question,
        isOpen: state.answer === null,
        onConfirm: () => setState({ ...state, answer: state.answer ?? true }),
        onCancel: () => setState({ ...state, answer: state.answer ?? false }),
        onHidden: () => {
            setState(null);
            state.resolve(state.answer === true);
        },
    };

    return { requestConfirmation, dialogProps };
}
