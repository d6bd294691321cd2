import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import Tile from '@/components/terms/Tile/Tile';
import AppText from '@/components/ui/AppText/AppText';
import { getCharacterKey } from '@/content/characters';
import { createLifeStageConcept, createTenGodConcept, createTwelveStarConcept } from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import { useCurrentChart } from '@/hooks/useCurrentChart';
import { useLanguage } from '@/hooks/useLanguage';
import type { ChartColumn, LuckColumnLabel } from '@/types/chartColumn';
import CellText from '../CellText/CellText';
import LuckDetailHeader from '../LuckDetailHeader/LuckDetailHeader';
import RowHeading from '../RowHeading/RowHeading';
import { styles } from './LuckDetailRow.styles';

const PARTS = ['stem', 'branch'] as const;
const TILE_SIZE = 24;

export default memo(function LuckDetailRow({ label, pillar }: ChartColumn<LuckColumnLabel>) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const { chart } = useCurrentChart();
    const dayStem = chart.pillars.day.stem;
    const concepts = pillar && [
        ...PARTS.map((part) => createTenGodConcept(dayStem, part, pillar[part], chart.gender)),
        createLifeStageConcept(dayStem, pillar.branch),
        createTwelveStarConcept(chart, pillar.branch),
    ];

    return (
        <View
            role="group"
            aria-label={t('luck.selectedPeriod', { kind: getTermTitle(`luck.${label}`, language) })}
            style={styles.row}
        >
            <LuckDetailHeader>
                <RowHeading label={label} />
                {pillar && (
                    <View style={styles.tiles}>
                        {PARTS.map((part) => (
                            <TermButton
                                key={part}
                                concept={{ key: getCharacterKey(part, pillar[part]) }}
                                style={styles.tile}
                            >
                                <Tile kind={part} index={pillar[part]} size={TILE_SIZE} />
                            </TermButton>
                        ))}
                    </View>
                )}
            </LuckDetailHeader>
            {!pillar && (
                <AppText variant="caption" tone="secondary" isDense>
                    {t('luck.beforeFirstPeriod')}
                </AppText>
            )}
            {concepts?.map((concept, index) => (
                <TermButton key={index} concept={concept} style={styles.term}>
                    <CellText variant={language === 'ko' ? 'caption' : 'micro'} hasTwoLines>
                        {getTermShortTitle(concept.key, language)}
                    </CellText>
                </TermButton>
            ))}
        </View>
    );
});
