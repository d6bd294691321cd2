import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { UNKNOWN_VALUE } from '@/Constants';
import { createPillarConcept } from '@/content/concepts';
import { getDayPillarContent } from '@/content/dayPillars';
import { type Birth, getSexagenaryIndex, type Pillar, type PillarPosition } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { listMotifNames } from '../motifNames';
import { styles } from './PillarImage.styles';

const TILE_SIZE = 28;

interface PillarImageProps {
    position: PillarPosition;
    /** `null` for an unknown hour. */
    pillar: Pillar | null;
    birth?: Birth;
}

/** A pillar's image in words. */
export default function PillarImage({ position, pillar, birth }: PillarImageProps) {
    const { t } = useTranslation('analysis');
    const language = useLanguage();

    return (
        <View style={styles.image}>
            <View style={styles.header}>
                {pillar && <TermTile kind="stem" index={pillar.stem} size={TILE_SIZE} />}
                {pillar && <TermTile kind="branch" index={pillar.branch} size={TILE_SIZE} />}
                <AppText isBold style={styles.motifs}>
                    {pillar ? listMotifNames(pillar, t).join(' · ') : UNKNOWN_VALUE}
                </AppText>
                <TermLabel concept={createPillarConcept(position, birth)} isShort tone="secondary" />
            </View>
            {pillar && (
                <AppText variant="reading">{getDayPillarContent(getSexagenaryIndex(pillar)).image[language]}</AppText>
            )}
        </View>
    );
}
