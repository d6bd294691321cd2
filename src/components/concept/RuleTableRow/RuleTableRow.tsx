import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import AppText from '@/components/ui/AppText/AppText';
import { describeValue } from '@/content/characterGroups';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import type { RuleTable, RuleTableCell } from '@/types/working';
import { styles } from './RuleTableRow.styles';

interface RuleTableRowProps {
    table: RuleTable;
    cells: RuleTableCell[];
    isHeader?: boolean;
    isCurrent?: boolean;
}

export default function RuleTableRow({ table, cells, isHeader, isCurrent }: RuleTableRowProps) {
    const { t } = useTranslation('concept');
    const language = useLanguage();
    const { header, columnWeights, isMatrix, currentColumnIndex } = table;
    // Phones have no table semantics, so each row is read as one item that names its columns.
    const description = cells
        .map((cell, index) => (isHeader || index === 0 ? [cell] : [header[index], cell]))
        .map((values) => values.map((value) => describeValue(value, language)).join(': '))
        .join('. ');

    return (
        <View
            accessible
            role="listitem"
            aria-label={isCurrent ? t('current', { description }) : description}
            style={[styles.row, isHeader && styles.header, isCurrent && styles.currentRow]}
        >
            {cells.map((cell, index) => (
                <View
                    key={index}
                    style={[
                        styles.cell,
                        { flex: columnWeights[index] ?? 1 },
                        isMatrix && index > 0 && styles.matrixCell,
                        index === currentColumnIndex && styles.currentColumn,
                    ]}
                >
                    {typeof cell === 'string' ? (
                        <AppText
                            variant={isMatrix || isHeader ? 'caption' : 'body'}
                            tone={isHeader ? 'secondary' : 'primary'}
                            isDense
                            style={styles.text}
                        >
                            {cell}
                        </AppText>
                    ) : (
                        cell.map((characters, groupIndex) => (
                            <CharacterText
                                key={groupIndex}
                                characters={characters}
                                fontSize={isMatrix ? FontSizes.body : FontSizes.subtitle}
                            />
                        ))
                    )}
                </View>
            ))}
        </View>
    );
}
