import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PillarText from '@/components/terms/PillarText/PillarText';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import OptionGrid from '@/components/ui/OptionGrid/OptionGrid';
import { PILLAR_COLUMN_ORDER, UNKNOWN_VALUE } from '@/Constants';
import { formatPillarReading } from '@/content/characters';
import { getTermShortTitle, getTermTitle } from '@/content/glossary';
import {
    listHourPillarOptions,
    listMonthPillarOptions,
    type PillarPosition,
    type Pillars,
    replaceDayPillar,
    replaceYearPillar,
} from '@/engine';
import { useLanguage } from '@/hooks/useLanguage';
import { FontSizes } from '@/Theme';
import CyclePicker from '../CyclePicker/CyclePicker';
import PillarOptions from '../PillarOptions/PillarOptions';
import StemRuleNote from '../StemRuleNote/StemRuleNote';
import { styles } from './PillarEditor.styles';

interface PillarEditorProps {
    pillars: Pillars;
    onChange: (pillars: Pillars) => void;
}

/** Edits one pillar at a time, offering only what can go with the others. */
export default function PillarEditor({ pillars, onChange }: PillarEditorProps) {
    const { t } = useTranslation('eightCharacters');
    const language = useLanguage();
    const [position, setPosition] = useState<PillarPosition>('year');

    const positionOptions = PILLAR_COLUMN_ORDER.map((value) => {
        const pillar = pillars[value];
        const reading = pillar ? formatPillarReading(pillar, language) : t('noHour');
        return {
            value,
            label: `${getTermTitle(`pillar.${value}`, language)}, ${reading}`,
            content: (
                <View style={styles.position}>
                    <AppText variant="caption" tone="secondary" isDense>
                        {getTermShortTitle(`pillar.${value}`, language)}
                    </AppText>
                    {pillar ? (
                        <PillarText pillar={pillar} fontSize={FontSizes.title} />
                    ) : (
                        <AppText variant="title" tone="secondary" isDense>
                            {UNKNOWN_VALUE}
                        </AppText>
                    )}
                </View>
            ),
        };
    });

    function renderPicker() {
        switch (position) {
            case 'year':
                return (
                    <CyclePicker value={pillars.year} onChange={(year) => onChange(replaceYearPillar(pillars, year))} />
                );
            case 'day':
                return <CyclePicker value={pillars.day} onChange={(day) => onChange(replaceDayPillar(pillars, day))} />;
            case 'month':
                return (
                    <PillarOptions
                        label={t('options.month')}
                        pillars={listMonthPillarOptions(pillars.year)}
                        value={pillars.month}
                        onChange={(month) => onChange({ ...pillars, month })}
                    />
                );
            case 'hour':
                return (
                    <PillarOptions
                        label={t('options.hour')}
                        pillars={listHourPillarOptions(pillars.day).map(({ pillar }) => pillar)}
                        value={pillars.hour}
                        onChange={(hour) => onChange({ ...pillars, hour })}
                        emptyOption={{ label: t('noHour'), onSelect: () => onChange({ ...pillars, hour: null }) }}
                    />
                );
        }
    }

    return (
        <Card style={styles.card}>
            <View style={styles.positions}>
                <OptionGrid
                    label={t('options.position')}
                    options={positionOptions}
                    columnCount={positionOptions.length}
                    value={position}
                    onChange={setPosition}
                />
            </View>
            {renderPicker()}
            <StemRuleNote pillars={pillars} position={position} />
        </Card>
    );
}
