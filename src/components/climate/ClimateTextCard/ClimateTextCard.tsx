import TermHeading from '@/components/terms/TermHeading/TermHeading';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { getGlossaryEntry } from '@/content/glossary';
import { useLanguage } from '@/hooks/useLanguage';
import type { GlossaryKey } from '@/types/glossary';

interface ClimateTextCardProps {
    termKey: GlossaryKey;
}

export default function ClimateTextCard({ termKey }: ClimateTextCardProps) {
    const language = useLanguage();

    return (
        <Card title={<TermHeading concept={{ key: termKey }} />}>
            <AppText variant="reading">{getGlossaryEntry(termKey).body[language]}</AppText>
        </Card>
    );
}
