import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PillarTiles from '@/components/terms/PillarTiles/PillarTiles';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { PILLAR_COLUMN_ORDER, UNKNOWN_VALUE } from '@/Constants';
import { formatPillarReading } from '@/content/characters';
import { createPillarConcept } from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import { useBirthPreview } from '@/hooks/useBirthPreview';
import { useLanguage } from '@/hooks/useLanguage';
import { styles, TILE_SIZE } from './PillarPreview.styles';

/** The pillars of the birth being typed. It sits outside the scroll view, so the keyboard never covers it. */
export default function PillarPreview() {
    const { t } = useTranslation('chartInput');
    const language = useLanguage();
    const preview = useBirthPreview();

    // Empty slots under "Hour" and "Day" would look like fields to fill in.
    if (!preview) {
        return (
            <View style={[styles.row, styles.placeholder]}>
                <AppText tone="secondary" isDense style={styles.placeholderText}>
                    {t('preview.empty')}
                </AppText>
            </View>
        );
    }

    return (
        <View role="group" aria-label={t('preview.label')} style={styles.row}>
            {PILLAR_COLUMN_ORDER.map((position) => {
                const concept = createPillarConcept(position, preview.birth);
                const pillar = preview.pillars[position];
                const reading = pillar ? formatPillarReading(pillar, language) : UNKNOWN_VALUE;
                return (
                    <TermButton
                        key={position}
                        concept={concept}
                        aria-label={`${getTermTitle(concept.key, language)} ${reading}`}
                        style={styles.column}
                    >
                        <AppText variant="caption" tone="secondary" isDense>
                            {getTermShortTitle(concept.key, language)}
                        </AppText>
                        {pillar ? (
                            <PillarTiles pillar={pillar} size={TILE_SIZE} />
                        ) : (
                            <View style={styles.emptySlot}>
                                <AppText tone="secondary" isDense>
                                    {UNKNOWN_VALUE}
                                </AppText>
                            </View>
                        )}
                    </TermButton>
                );
            })}
        </View>
    );
}
