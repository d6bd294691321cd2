import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useNamedMember } from './useSession';

/** Returns a function that runs `action` at once for a member, and for a guest on their return from Sign In. */
export function useRequireSignIn(): (action: () => void) => void {
    const router = useRouter();
    const isSignedIn = useNamedMember() !== null;
    const pendingAction = useRef<(() => void) | null>(null);

    useFocusEffect(
        useCallback(() => {
            if (isSignedIn) {
                pendingAction.current?.();
            }
            pendingAction.current = null;
        }, [isSignedIn]),
    );

    return (action) => {
        if (isSignedIn) {
            action();
        } else {
            pendingAction.current = action;
            router.navigate('/sign-in');
        }
    };
}
