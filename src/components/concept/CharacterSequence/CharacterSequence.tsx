import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CharacterText from '@/components/terms/CharacterText/CharacterText';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import AppText from '@/components/ui/AppText/AppText';
import { describeValue } from '@/content/characterGroups';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import type { SequenceCell } from '@/types/working';
import { styles } from './CharacterSequence.styles';

interface CharacterSequenceProps {
    cells: SequenceCell[];
    columnCount: number;
}

/** Characters in counting order, with the one that applies outlined. */
export default function CharacterSequence({ cells, columnCount }: CharacterSequenceProps) {
    const { t } = useTranslation('concept');
    const language = useLanguage();
    // Rounded down, so that a rounding error never wraps the last column.
    const columnStyle = { flexBasis: `${Math.floor(100 / columnCount) - 1}%` } as const;

    return (
        <View style={styles.grid}>
            {cells.map(({ characters, caption, isCurrent, concept }, index) => {
                const description = [describeValue([characters], language), caption].filter(Boolean).join(', ');
                return (
                    <View key={index} style={[styles.cell, columnStyle, isCurrent && styles.currentCell]}>
                        <View
                            accessible
                            role="img"
                            aria-label={isCurrent ? t('current', { description }) : description}
                            style={styles.content}
                        >
                            <CharacterText
                                characters={characters}
                                fontSize={concept ? FontSizes.title : FontSizes.subtitle}
                            />
                            {caption !== undefined && (
                                <AppText
                                    variant="caption"
                                    tone={isCurrent ? 'primary' : 'secondary'}
                                    isDense
                                    style={styles.caption}
                                >
                                    {caption}
                                </AppText>
                            )}
                        </View>
                        {concept && <TermLabel concept={concept} style={styles.term} />}
                    </View>
                );
            })}
        </View>
    );
}
