import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PillarText from '@/components/terms/PillarText/PillarText';
import Tile from '@/components/terms/Tile/Tile';
import AppText from '@/components/ui/AppText/AppText';
import Touchable from '@/components/ui/Touchable/Touchable';
import { formatPillarReading } from '@/content/characters';
import { getTermShortTitle } from '@/content/glossary';
import type { LuckItem } from '@/content/luckItems';
import { getLifeStage, getTenGod, type Stem } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import CellText from '../CellText/CellText';
import { styles } from './LuckCell.styles';

const TILE_SIZE = 24;

interface LuckCellProps {
    item: LuckItem;
    dayStem: Stem;
    width: number;
    isSelected: boolean;
    isCurrent: boolean;
    /** Shows the label and the pillar only. */
    isCompact?: boolean;
    onSelect: (item: LuckItem) => void;
}

/** An outline marks the selected period, and an inverted label marks the one that holds today. */
export default memo(function LuckCell({
    item,
    dayStem,
    width,
    isSelected,
    isCurrent,
    isCompact,
    onSelect,
}: LuckCellProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();
    const { pillar } = item;
    const tenGod = pillar ? getTermShortTitle(`tenGod.${getTenGod(dayStem, pillar.stem)}`, language) : '';
    const lifeStage = pillar ? getTermShortTitle(`lifeStage.${getLifeStage(dayStem, pillar.branch)}`, language) : '';
    const reading = pillar
        ? `${formatPillarReading(pillar, language)}, ${tenGod}, ${lifeStage}`
        : t('luck.beforeFirstPeriod');
    const description = `${item.description}: ${reading}`;

    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={isCurrent ? t('luck.currentCell', { description }) : description}
            onPress={() => onSelect(item)}
            style={[styles.cell, isSelected && styles.selected, { width }]}
        >
            <View style={[styles.labels, isCurrent && styles.currentLabels]}>
                <AppText variant="micro" isBold isDense style={isCurrent && styles.currentText}>
                    {item.label}
                </AppText>
                {item.secondaryLabel !== undefined && (
                    <AppText variant="micro" tone="secondary" isDense style={isCurrent && styles.currentText}>
                        {item.secondaryLabel}
                    </AppText>
                )}
            </View>
            {!pillar && (
                <View style={styles.flexibleRow}>
                    <CellText tone="secondary">{t('luck.beforeFirstPeriodShort')}</CellText>
                </View>
            )}
            {pillar && isCompact && <PillarText pillar={pillar} />}
            {pillar && !isCompact && (
                <>
                    <View style={styles.flexibleRow}>
                        <CellText hasTwoLines>{tenGod}</CellText>
                    </View>
                    <Tile kind="stem" index={pillar.stem} size={TILE_SIZE} />
                    <Tile kind="branch" index={pillar.branch} size={TILE_SIZE} />
                    <CellText tone="secondary">{lifeStage}</CellText>
                </>
            )}
        </Touchable>
    );
});
