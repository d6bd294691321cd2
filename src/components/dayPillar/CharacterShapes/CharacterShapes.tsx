import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { analyseDayPillar, type Pillar } from '@/engine';

const TILE_SIZE = 32;
const CHARACTER_KINDS = ['stem', 'branch'] as const;

interface CharacterShapesProps {
    pillar: Pillar;
}

export default function CharacterShapes({ pillar }: CharacterShapesProps) {
    const { t } = useTranslation('dayPillar');
    const { shapes } = analyseDayPillar(pillar);

    return CHARACTER_KINDS.map((kind) => (
        <ChipGroup key={kind}>
            <TermTile kind={kind} index={pillar[kind]} size={TILE_SIZE} />
            {shapes[kind].map((shape) => (
                <TermChip key={shape} concept={{ key: `shape.${shape}` }} />
            ))}
            {shapes[kind].length === 0 && <AppText tone="secondary">{t('noShape')}</AppText>}
        </ChipGroup>
    ));
}
