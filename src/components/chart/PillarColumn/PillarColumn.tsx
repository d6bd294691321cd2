import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getColumnKey, isNatalLabel } from '@/content/chartColumns';
import { createPillarConcept } from '@/content/concepts';
import { getTermTitle } from '@/content/glossary';
import type { Birth, PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import type { ChartColumn } from '@/types/chartColumn';
import ColumnCell from '../ColumnCell/ColumnCell';
import EmptyPillarCells from '../EmptyPillarCells/EmptyPillarCells';
import type { ColumnMetrics } from '../PillarBoard/columnMetrics';
import PillarCells from '../PillarCells/PillarCells';
import { styles } from './PillarColumn.styles';

interface PillarColumnProps extends ChartColumn {
    analysis: PillarAnalysis;
    birth?: Birth;
    metrics: ColumnMetrics;
}

export default memo(function PillarColumn({ label, pillar, analysis, birth, metrics }: PillarColumnProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const key = getColumnKey(label);
    const concept = isNatalLabel(label) ? createPillarConcept(label, birth) : { key };

    return (
        <View testID={`pillar:${label}`} role="group" aria-label={getTermTitle(key, language)} style={styles.column}>
            <ColumnCell concept={concept} label={t(`column.${label}`)} metrics={metrics} tone="secondary" />
            {pillar ? (
                <PillarCells pillar={pillar} analysis={analysis} isDayPillar={label === 'day'} metrics={metrics} />
            ) : (
                <EmptyPillarCells
                    causeKey={label === 'hour' ? 'time.hourUnknown' : 'luck.startAge'}
                    metrics={metrics}
                />
            )}
        </View>
    );
});
