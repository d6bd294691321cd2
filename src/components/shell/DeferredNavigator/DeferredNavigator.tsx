import type { NavigationState } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';

interface DeferredNavigatorProps {
    state: NavigationState;
    children: ReactNode;
}

/**
 * A navigator's `layout`. Navigation state updates are always synchronous, so this keeps the current screen visible
 * while the next one renders in an interruptible background render.
 */
export default function DeferredNavigator({ state, children }: DeferredNavigatorProps) {
    const deferredRoutes = useDeferredValue(state.routes);
    const deferredChildren = useDeferredValue(children);
    // After a native back gesture the screen is already gone, and the native stack must not be given its route again.
    const hasRemovedRoute = deferredRoutes.some(({ key }) => !state.routes.some((route) => route.key === key));

    return hasRemovedRoute ? children : deferredChildren;
}
