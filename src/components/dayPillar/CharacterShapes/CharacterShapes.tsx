import { useTranslation } from 'react-i18next';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { CHARACTER_KINDS, formatCharacter, getCharacterKey } from '@/content/characters';
import { analyseDayPillar, type Pillar } from '@/engine';
import { styles } from './CharacterShapes.styles';

interface CharacterShapesProps {
    pillar: Pillar;
}

/** The shapes are those of the hanja, so the characters ignore the script setting. */
export default function CharacterShapes({ pillar }: CharacterShapesProps) {
    const { t } = useTranslation('dayPillar');
    const { shapes } = analyseDayPillar(pillar);

    return CHARACTER_KINDS.map((kind) => (
        <ChipGroup key={kind}>
            <TermButton concept={{ key: getCharacterKey(kind, pillar[kind]) }}>
                <AppText isDense style={styles.glyph}>
                    {formatCharacter(kind, pillar[kind], 'hanja')}
                </AppText>
            </TermButton>
            {shapes[kind].map((shape) => (
                <TermChip key={shape} concept={{ key: `shape.${shape}` }} />
            ))}
            {shapes[kind].length === 0 && <AppText tone="secondary">{t('noShape')}</AppText>}
        </ChipGroup>
    ));
}
