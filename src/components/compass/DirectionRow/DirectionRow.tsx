import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import type { CompassStar } from '@/content/compassStars';
import { getTermTitle } from '@/content/glossary';
import { formatBearing, getDirectionCharacter } from '@/content/mountains';
import { type CompassMarker, getMountainAt, TRIGRAMS } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetting } from '@/hooks/useSettings';
import { ElementColors } from '@/Theme';
import StarBadge from '../StarBadge/StarBadge';
import { styles } from './DirectionRow.styles';

const BADGE_SIZE = 20;

interface DirectionRowProps {
    star: CompassStar;
}

export default function DirectionRow({ star }: DirectionRowProps) {
    const { t } = useTranslation('compass');
    const language = useLanguage();
    const script = useSetting('script');
    const sectorNames = t('sectors', { returnObjects: true });

    const describeBearing = (marker: CompassMarker) =>
        marker.bearing === null
            ? t('centre')
            : `${sectorNames[TRIGRAMS.indexOf(getMountainAt(marker.bearing).sector)]} ${formatBearing(marker)}`;

    return (
        <View role="listitem" style={styles.row}>
            <TermButton concept={star.concept} style={styles.star}>
                <StarBadge star={star} size={BADGE_SIZE} />
                <AppText style={styles.name}>{getTermTitle(star.concept.key, language)}</AppText>
            </TermButton>
            <View>
                {star.markers.map((marker) => (
                    <View key={marker.hanja} style={styles.direction}>
                        {[...marker.hanja].map(getDirectionCharacter).map(({ key, element, [script]: glyph }) => (
                            <TermButton key={key} concept={{ key }} style={styles.mountain}>
                                <AppText
                                    variant="subtitle"
                                    isDense
                                    style={element && { color: ElementColors[element].text }}
                                >
                                    {glyph}
                                </AppText>
                            </TermButton>
                        ))}
                        <AppText tone="secondary" isDense style={styles.bearing}>
                            {describeBearing(marker)}
                        </AppText>
                    </View>
                ))}
            </View>
        </View>
    );
}
