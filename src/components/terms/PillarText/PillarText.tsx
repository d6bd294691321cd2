import type { Pillar } from '@/engine';
import CharacterText from '../CharacterText/CharacterText';

interface PillarTextProps {
    pillar: Pillar;
    fontSize?: number;
}

export default function PillarText({ pillar, fontSize }: PillarTextProps) {
    return (
        <CharacterText
            characters={[
                { kind: 'stem', index: pillar.stem },
                { kind: 'branch', index: pillar.branch },
            ]}
            fontSize={fontSize}
        />
    );
}
