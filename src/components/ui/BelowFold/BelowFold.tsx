import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface BelowFoldProps {
    children: ReactNode;
}

/** Mounts and updates its children in a background render, after the content above them is committed. */
export default function BelowFold({ children }: BelowFoldProps) {
    // `useDeferredValue` would not defer inside a render that is itself deferred, as a new screen's is.
    const [deferredChildren, setDeferredChildren] = useState<ReactNode>(null);
    useEffect(() => startTransition(() => setDeferredChildren(children)), [children]);

    return deferredChildren;
}
