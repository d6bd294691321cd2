import { useTranslation } from 'react-i18next';
import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import { formatCharacter, formatPillar } from '@/content/characters';
import { getSplitOnlyHour, hasSplitOnlyHour, type Pillar, type PillarPosition, type Pillars } from '@/engine';
import { useSetting } from '@/hooks/useSettings';
import { Sizes } from '@/Theme';
import type { GlossaryKey } from '@/types/glossary';
import { styles } from './StemRuleNote.styles';

interface StemRuleNoteProps {
    pillars: Pillars;
    /** The pillar being edited. */
    position: PillarPosition;
}

/** Says why the month's stem follows the year, or the hour's the day, and opens the rule. */
export default function StemRuleNote({ pillars, position }: StemRuleNoteProps) {
    const { t } = useTranslation('eightCharacters');
    const script = useSetting('script');
    const { year, month, day, hour } = pillars;

    function formatExample(basis: Pillar, result: Pillar) {
        return {
            stem: formatCharacter('stem', basis.stem, script),
            branch: formatCharacter('branch', result.branch, script),
            pillar: formatPillar(result, script),
        };
    }

    function renderNote(key: GlossaryKey, text: string) {
        return (
            <TermButton concept={{ key }} aria-label={text} style={styles.note}>
                <AppText tone="secondary" style={styles.text}>
                    {text}
                </AppText>
                <Icon name="information-circle-outline" size={Sizes.smallIcon} />
            </TermButton>
        );
    }

    if (position === 'year' || position === 'month') {
        return renderNote('basics.monthStemRule', t('rules.month', formatExample(year, month)));
    }

    const isSplitOnly = hasSplitOnlyHour(pillars);
    const hourText = hour && !isSplitOnly ? t('rules.hour', formatExample(day, hour)) : t('rules.anyHour');
    const splitText = t('rules.split', {
        day: formatPillar(day, script),
        hour: formatPillar(getSplitOnlyHour(day), script),
    });
    return (
        <>
            {renderNote('basics.hourStemRule', hourText)}
            {(position === 'hour' || isSplitOnly) && renderNote('time.ratHour', splitText)}
        </>
    );
}
