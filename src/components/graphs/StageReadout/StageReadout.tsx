import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { formatCharacter } from '@/content/characters';
import { createLifeStageConcept } from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import type { StrengthSeries } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetting } from '@/hooks/useSettings';
import { Sizes } from '@/Theme';
import type { ColumnDefinition } from '../GraphColumn/GraphColumn';
import LineSample from '../LineSample/LineSample';
import { styles } from './StageReadout.styles';

interface StageReadoutProps {
    column: ColumnDefinition;
    columnIndex: number;
    seriesList: StrengthSeries[];
}

/** The life stage and score of each point in the selected column. */
export default function StageReadout({ column, columnIndex, seriesList }: StageReadoutProps) {
    const { t } = useTranslation('graphs');
    const language = useLanguage();
    const script = useSetting('script');

    const renderStage = ({ position, stem, points }: StrengthSeries) => {
        const { score } = points[columnIndex];
        const concept = createLifeStageConcept(stem, column.pillar.branch);
        const label = t('pointLabel', {
            line: t(`lines.${position}`),
            stage: getTermTitle(concept.key, language),
            score,
        });
        return (
            <TermButton key={position} concept={concept} aria-label={label} style={styles.stage}>
                <AppText variant="caption" tone="secondary" isDense>
                    {`${t(`shortLines.${position}`)} ${formatCharacter('stem', stem, script)}`}
                </AppText>
                <LineSample position={position} />
                <AppText isDense numberOfLines={1} adjustsFontSizeToFit>
                    {getTermShortTitle(concept.key, language)}
                </AppText>
                <AppText variant="subtitle" isDense>
                    {score}
                </AppText>
            </TermButton>
        );
    };

    return (
        <View aria-live="polite" style={styles.readout}>
            <View style={styles.row}>
                <AppText isBold style={styles.title}>
                    {column.title}
                </AppText>
                <TermTile kind="stem" index={column.pillar.stem} size={Sizes.denseTouchTarget} />
                <TermTile kind="branch" index={column.pillar.branch} size={Sizes.denseTouchTarget} />
            </View>
            <View style={styles.row}>{seriesList.map(renderStage)}</View>
        </View>
    );
}
