import type { NavigationState } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import TouchBlocker from '../TouchBlocker/TouchBlocker';

interface DeferredNavigatorProps {
    state: NavigationState;
    children: ReactNode;
}

/**
 * A navigator's `layout`. Navigation state updates are always synchronous, so this keeps the current screen visible
 * while the next one renders in an interruptible background render.
 */
export default function DeferredNavigator({ state, children }: DeferredNavigatorProps) {
    const focusedKey = state.routes[state.index].key;
    const previousKey = useDeferredValue(focusedKey);
    const previousChildren = useDeferredValue(children);
    // A pop is not deferred: after a back gesture, the native stack has already removed the previous screen.
    const isPending = previousKey !== focusedKey && state.routes.some(({ key }) => key === previousKey);

    return (
        <>
            {isPending ? previousChildren : children}
            {/* A tap on the outgoing screen would open another screen or a sheet over the incoming one. */}
            {isPending && state.type === 'stack' && <TouchBlocker />}
        </>
    );
}
