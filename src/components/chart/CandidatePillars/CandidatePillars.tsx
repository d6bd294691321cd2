import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import Tile from '@/components/terms/Tile/Tile';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import { formatPillarReading } from '@/content/characters';
import { listNatalColumns } from '@/content/chartColumns';
import { getTermTitle } from '@/content/glossary';
import type { PillarPosition, Pillars } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import CellText from '../CellText/CellText';
import { styles } from './CandidatePillars.styles';

const PARTS = ['stem', 'branch'] as const;

interface CandidatePillarsProps {
    title: string;
    condition: string;
    pillars: Pillars;
    changedPositions: PillarPosition[];
}

/** One result of a close call. The pillars that differ are tiles, and the others plain text. */
export default function CandidatePillars({ title, condition, pillars, changedPositions }: CandidatePillarsProps) {
    const { t } = useTranslation('chart');
    const language = useLanguage();

    return (
        <View role="group" aria-label={`${title}: ${condition}`} style={styles.panel}>
            <AppText isBold style={styles.text}>
                {title}
            </AppText>
            <AppText variant="caption" tone="secondary" style={[styles.text, styles.condition]}>
                {condition}
            </AppText>
            <View style={styles.columns}>
                {listNatalColumns(pillars).map(({ label, pillar }) => {
                    const isChanged = changedPositions.includes(label);
                    const reading = pillar ? formatPillarReading(pillar, language) : UNKNOWN_VALUE;
                    const description = `${getTermTitle(`pillar.${label}`, language)} ${reading}`;
                    return (
                        <View
                            key={label}
                            accessible
                            role="img"
                            aria-label={isChanged ? t('closeCall.changedPillar', { pillar: description }) : description}
                            style={styles.column}
                        >
                            <CellText tone={isChanged ? 'primary' : 'secondary'}>{t(`column.${label}`)}</CellText>
                            {PARTS.map((kind) => (
                                <View key={kind} style={styles.character}>
                                    {!pillar && <CellText tone="secondary">{UNKNOWN_VALUE}</CellText>}
                                    {pillar && isChanged && (
                                        <Tile kind={kind} index={pillar[kind]} size={styles.character.height} />
                                    )}
                                    {pillar && !isChanged && (
                                        <CharacterText characters={[{ kind, index: pillar[kind] }]} />
                                    )}
                                </View>
                            ))}
                        </View>
                    );
                })}
            </View>
        </View>
    );
}
