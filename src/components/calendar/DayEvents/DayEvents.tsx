import TermButton from '@/components/terms/TermButton/TermButton';
import AppText from '@/components/ui/AppText/AppText';
import { formatTime } from '@/content/dateFormat';
import { getTermTitle } from '@/content/glossary';
import type { SolarTermEvent } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { styles } from './DayEvents.styles';

interface DayEventsProps {
    solarTerm: SolarTermEvent | null;
    holidayTitle?: string;
}

/** A day's solar term with its time, and its holidays. */
export default function DayEvents({ solarTerm, holidayTitle }: DayEventsProps) {
    const language = useLanguage();

    function renderSolarTerm({ id, localDateTime }: SolarTermEvent) {
        const title = getTermTitle(`solarTerm.${id}`, language);
        const time = formatTime(localDateTime);
        return (
            <TermButton concept={{ key: `solarTerm.${id}` }} aria-label={`${title} ${time}`}>
                <AppText style={[styles.line, styles.solarTerm]}>{`${title} ${id} · ${time}`}</AppText>
            </TermButton>
        );
    }

    return (
        <>
            {solarTerm && renderSolarTerm(solarTerm)}
            {holidayTitle !== undefined && <AppText style={[styles.line, styles.holiday]}>{holidayTitle}</AppText>}
        </>
    );
}
