import { type ReactNode, useDeferredValue } from 'react';

interface BelowFoldProps {
    children: ReactNode;
}

/** Mounts and updates its children in a background render, so that the drawing above them appears first. */
export default function BelowFold({ children }: BelowFoldProps) {
    return useDeferredValue(children, null);
}
