import { View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import type { RuleTable } from '@/types/working';
import RuleTableRow from '../RuleTableRow/RuleTableRow';
import { styles } from './RuleTableView.styles';

interface RuleTableViewProps {
    table: RuleTable;
}

export default function RuleTableView({ table }: RuleTableViewProps) {
    return (
        <>
            <View role="list" style={styles.table}>
                <RuleTableRow table={table} cells={table.header} isHeader />
                {table.rows.map(({ cells, isCurrent }, index) => (
                    <RuleTableRow key={index} table={table} cells={cells} isCurrent={isCurrent} />
                ))}
            </View>
            {table.note !== undefined && <AppText tone="secondary">{table.note}</AppText>}
        </>
    );
}
