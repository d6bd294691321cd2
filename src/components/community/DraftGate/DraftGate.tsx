import type { ReactNode } from 'react';
import type { z } from 'zod';
import { type DraftStore, useStoredDraft } from '@/hooks/community/useStoredDraft';

interface DraftGateProps<Draft> {
    memberId: string;
    draftKey: string;
    schema: z.ZodType<Draft>;
    children: (draftStore: DraftStore<Draft>) => ReactNode;
}

function DraftReader<Draft>({ memberId, draftKey, schema, children }: DraftGateProps<Draft>) {
    const draftStore = useStoredDraft(memberId, draftKey, schema);
    return draftStore && children(draftStore);
}

/** Renders a form once its draft is read. Another member or draft remounts it, so no text carries over. */
export default function DraftGate<Draft>(props: DraftGateProps<Draft>) {
    return <DraftReader key={`${props.memberId}/${props.draftKey}`} {...props} />;
}
