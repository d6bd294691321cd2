import type { ReactNode } from 'react';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import type { GlossaryKey } from '@/types/glossary';

interface StudyTextCardProps {
    termKey: GlossaryKey;
    /** Defaults to the term's title. */
    title?: string;
    text: string;
    /** States the limits of `text`. */
    note?: string;
    /** Drawn above `text`. */
    children?: ReactNode;
}

export default function StudyTextCard({ termKey, title, text, note, children }: StudyTextCardProps) {
    return (
        <Card title={<TermHeading concept={{ key: termKey }} label={title} />}>
            {children}
            <AppText variant="reading">{text}</AppText>
            {note !== undefined && <AppText tone="secondary">{note}</AppText>}
        </Card>
    );
}
