import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tile from '@/components/terms/Tile/Tile';
import OptionGrid from '@/components/ui/OptionGrid/OptionGrid';
import { getCharacterKey } from '@/content/characters';
import { getTermTitle } from '@/content/glossary';
import { listPillarsOfStem, type Pillar, repositionStem, STEMS } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import PillarOptions from '../PillarOptions/PillarOptions';
import { styles } from './CyclePicker.styles';

const TILE_SIZE = 34;

interface CyclePickerProps {
    value: Pillar;
    onChange: (pillar: Pillar) => void;
}

/** Reaches any of the sixty pillars in two taps: a stem, then one of its six pillars. */
export default function CyclePicker({ value, onChange }: CyclePickerProps) {
    const { t } = useTranslation('eightCharacters');
    const language = useLanguage();
    const stemOptions = Array.from(STEMS, (_, stem) => ({
        value: stem,
        label: getTermTitle(getCharacterKey('stem', stem), language),
        content: <Tile kind="stem" index={stem} size={TILE_SIZE} />,
    }));

    return (
        <View>
            <OptionGrid
                label={t('options.stem')}
                options={stemOptions}
                columnCount={5}
                value={value.stem}
                onChange={(stem) => onChange(repositionStem(value, stem))}
            />
            <View style={styles.divider} />
            <PillarOptions
                label={t('options.pillar')}
                pillars={listPillarsOfStem(value.stem)}
                value={value}
                onChange={onChange}
            />
        </View>
    );
}
