import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermChip from '@/components/terms/TermChip/TermChip';
import TermLabel from '@/components/terms/TermLabel/TermLabel';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { formatDayTitle, formatLunarDate } from '@/content/calendarFormat';
import { type CharacterKind, formatCharacter } from '@/content/characters';
import { createLifeStageConcept, createTenGodConcept } from '@/content/concepts';
import { getTermTitle } from '@/content/glossary';
import type { CalendarDay, PillarAnalysis } from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetting } from '@/hooks/useSettings';
import DayEvents from '../DayEvents/DayEvents';
import { styles } from './DayCard.styles';

const TILE_SIZE = 36;

interface DayCardProps {
    day: CalendarDay;
    holidayTitle?: string;
    chart?: PillarAnalysis;
    /** The day's hours. */
    children: ReactNode;
}

export default function DayCard({ day, holidayTitle, chart, children }: DayCardProps) {
    const { t } = useTranslation('calendar');
    const language = useLanguage();
    const script = useSetting('script');
    const { date, weekday, pillar, lunarDate, solarTerm } = day;

    function renderTenGod({ pillars, gender }: PillarAnalysis, kind: CharacterKind) {
        const concept = createTenGodConcept(pillars.day.stem, kind, pillar[kind], gender);
        const label = `${formatCharacter(kind, pillar[kind], script)} ${getTermTitle(concept.key, language)}`;
        return <TermChip concept={concept} label={label} />;
    }

    return (
        <Card role="group" aria-label={t('selectedDay')}>
            <View style={styles.header}>
                <View style={styles.titles}>
                    <AppText role="heading" variant="subtitle">
                        {formatDayTitle(t, date, weekday)}
                    </AppText>
                    {lunarDate && (
                        <TermButton
                            concept={{ key: lunarDate.leap ? 'time.leapMonth' : 'time.lunarCalendar' }}
                            aria-label={formatLunarDate(t, lunarDate)}
                            style={styles.lunarDate}
                        >
                            <AppText tone="secondary">{formatLunarDate(t, lunarDate)}</AppText>
                        </TermButton>
                    )}
                    <DayEvents solarTerm={solarTerm} holidayTitle={holidayTitle} />
                </View>
                <TermTile kind="stem" index={pillar.stem} size={TILE_SIZE} />
                <TermTile kind="branch" index={pillar.branch} size={TILE_SIZE} />
            </View>
            {chart && (
                <ChipGroup role="group" aria-label={getTermTitle('luck.daily', language)}>
                    <TermLabel concept={{ key: 'luck.daily' }} tone="secondary" />
                    {renderTenGod(chart, 'stem')}
                    {renderTenGod(chart, 'branch')}
                    <TermChip concept={createLifeStageConcept(chart.pillars.day.stem, pillar.branch)} />
                </ChipGroup>
            )}
            {children}
        </Card>
    );
}
