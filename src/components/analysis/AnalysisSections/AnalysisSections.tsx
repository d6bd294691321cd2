import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ClimateSection from '@/components/climate/ClimateSection/ClimateSection';
import ElementSection from '@/components/elements/ElementSection/ElementSection';
import ImagerySection from '@/components/imagery/ImagerySection/ImagerySection';
import Banner from '@/components/ui/Banner/Banner';
import Segments from '@/components/ui/Segments/Segments';
import type { Birth, Pillars } from '@/engine';

const SECTION_NAMES = ['climate', 'elements', 'imagery'] as const;

interface AnalysisSectionsProps {
    pillars: Pillars;
    /** Absent for pillars that were picked without a date. */
    birth?: Birth;
}

/** Climate, five elements and imagery, one at a time. */
export default function AnalysisSections({ pillars, birth }: AnalysisSectionsProps) {
    const { t } = useTranslation('analysis');
    const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('climate');

    return (
        <>
            <Segments
                label={t('sections.label')}
                isLabelHidden
                options={SECTION_NAMES.map((value) => ({ value, label: t(`sections.${value}`) }))}
                value={sectionName}
                onChange={setSectionName}
            />
            {pillars.hour === null && <Banner message={t('hourUnknown')} />}
            {sectionName === 'climate' && <ClimateSection pillars={pillars} />}
            {sectionName === 'elements' && <ElementSection pillars={pillars} />}
            {sectionName === 'imagery' && <ImagerySection pillars={pillars} birth={birth} />}
        </>
    );
}
