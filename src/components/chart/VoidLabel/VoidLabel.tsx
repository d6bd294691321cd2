import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { getCharacterKey } from '@/content/characters';
import { createVoidConcept } from '@/content/concepts';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import type { PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import { styles } from './VoidLabel.styles';

interface VoidLabelProps {
    analysis: PillarAnalysis;
}

/** The two void branches, inside the dashed ring that also marks them on the board. */
export default function VoidLabel({ analysis: { pillars, voidBranches, voidPositions } }: VoidLabelProps) {
    const language = useLanguage();
    const title = getTermTitle('basics.void', language);
    const readings = voidBranches.map((branch) => getTermShortTitle(getCharacterKey('branch', branch), language));

    return (
        <TermButton
            concept={createVoidConcept(pillars.day, voidPositions)}
            aria-label={`${title}: ${readings.join(', ')}`}
            style={styles.label}
        >
            <AppText tone="secondary" isDense>
                {title}
            </AppText>
            <View style={styles.ring}>
                <CharacterText
                    characters={voidBranches.map((index) => ({ kind: 'branch', index }))}
                    fontSize={FontSizes.body}
                />
            </View>
        </TermButton>
    );
}
