import PillarText from '@/components/terms/PillarText/PillarText';
import OptionGrid from '@/components/ui/OptionGrid/OptionGrid';
import { formatPillarReading } from '@/content/characters';
import { getPillarByIndex, getSexagenaryIndex, type Pillar } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';

const PILLAR_FONT_SIZE = 17;
const NO_PILLAR_INDEX = -1;

interface PillarOptionsProps {
    label: string;
    pillars: Pillar[];
    value: Pillar | null;
    onChange: (pillar: Pillar) => void;
    /** Adds a last option, which stands for a `null` value. */
    emptyOption?: { label: string; onSelect: () => void };
}

export default function PillarOptions({ label, pillars, value, onChange, emptyOption }: PillarOptionsProps) {
    const language = useLanguage();
    const pillarOptions = pillars.map((pillar) => ({
        value: getSexagenaryIndex(pillar),
        label: formatPillarReading(pillar, language),
        content: <PillarText pillar={pillar} fontSize={PILLAR_FONT_SIZE} />,
    }));
    const emptyOptions = emptyOption ? [{ value: NO_PILLAR_INDEX, label: emptyOption.label, columnSpan: 2 }] : [];

    return (
        <OptionGrid
            label={label}
            options={[...pillarOptions, ...emptyOptions]}
            columnCount={6}
            value={value ? getSexagenaryIndex(value) : NO_PILLAR_INDEX}
            onChange={(index) =>
                index === NO_PILLAR_INDEX ? emptyOption?.onSelect() : onChange(getPillarByIndex(index))
            }
        />
    );
}
