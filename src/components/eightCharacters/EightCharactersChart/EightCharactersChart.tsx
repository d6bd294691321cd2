import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import PillarBoard from '@/components/chart/PillarBoard/PillarBoard';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import Segments from '@/components/ui/Segments/Segments';
import { analysePillars, type Gender, GENDERS, type Pillars } from '@/engine';
import { useConventions } from '@/hooks/useSettings';
import DatelessAnalysis from '../DatelessAnalysis/DatelessAnalysis';
import PillarEditor from '../PillarEditor/PillarEditor';

interface EightCharactersChartProps {
    initialPillars: Pillars;
    initialGender: Gender;
}

export default function EightCharactersChart({ initialPillars, initialGender }: EightCharactersChartProps) {
    const { t } = useTranslation();
    const conventions = useConventions();
    const [pillars, setPillars] = useState(initialPillars);
    const [gender, setGender] = useState(initialGender);
    const analysis = useMemo(() => analysePillars(pillars, gender, conventions), [pillars, gender, conventions]);

    return (
        <ScrollBody>
            <PillarEditor pillars={pillars} onChange={setPillars} />
            <Segments
                label={t('gender.label')}
                isLabelHidden
                options={GENDERS.map((value) => ({ value, label: t(`gender.${value}`) }))}
                value={gender}
                onChange={setGender}
            />
            <PillarBoard analysis={analysis} />
            <BelowFold>
                <DatelessAnalysis analysis={analysis} />
            </BelowFold>
        </ScrollBody>
    );
}
