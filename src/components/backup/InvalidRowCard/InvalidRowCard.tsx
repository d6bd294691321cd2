import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import { describeProblem } from '@/services/backup/describeProblem';
import type { InvalidRow } from '@/services/backup/validateRows';
import { styles } from './InvalidRowCard.styles';

interface InvalidRowCardProps {
    row: InvalidRow;
}

export default function InvalidRowCard({ row: { rowNumber, noteNumber, name, problems } }: InvalidRowCardProps) {
    const { t } = useTranslation('backup');
    const position =
        noteNumber === undefined ? t('report.row', { rowNumber }) : t('report.noteOfRow', { rowNumber, noteNumber });

    return (
        <Card style={styles.card}>
            <AppText isBold>{name ? `${position} · ${name}` : position}</AppText>
            <AppText tone="secondary">{problems.map((problem) => describeProblem(t, problem)).join('\n')}</AppText>
        </Card>
    );
}
