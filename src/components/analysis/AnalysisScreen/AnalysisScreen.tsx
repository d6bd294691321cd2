import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChartTabScreen from '@/components/chartTabs/ChartTabScreen/ChartTabScreen';
import ClimateSection from '@/components/climate/ClimateSection/ClimateSection';
import ElementSection from '@/components/elements/ElementSection/ElementSection';
import ImagerySection from '@/components/imagery/ImagerySection/ImagerySection';
import Banner from '@/components/ui/Banner/Banner';
import ScrollBody from '@/components/ui/ScrollBody/ScrollBody';
import Segments from '@/components/ui/Segments/Segments';
import { useCurrentChart } from '@/hooks/useCurrentChart';

const SECTIONS = { climate: ClimateSection, elements: ElementSection, imagery: ImagerySection };

type SectionName = keyof typeof SECTIONS;

const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

export default function AnalysisScreen() {
    const { t } = useTranslation('analysis');
    const { pillars } = useCurrentChart().chart;
    const [sectionName, setSectionName] = useState<SectionName>('climate');
    const Section = SECTIONS[sectionName];

    return (
        <ChartTabScreen>
            <ScrollBody>
                <Segments
                    label={t('sections.label')}
                    isLabelHidden
                    options={SECTION_NAMES.map((value) => ({ value, label: t(`sections.${value}`) }))}
                    value={sectionName}
                    onChange={setSectionName}
                />
                {pillars.hour === null && <Banner message={t('hourUnknown')} />}
                <Section pillars={pillars} />
            </ScrollBody>
        </ChartTabScreen>
    );
}
