import BelowFold from '@/components/ui/BelowFold/BelowFold';
import { BRANCHES, computeClimate, type Pillars } from '@/engine';
import { listClimateFactors } from '../climateFactors';
import ClimateGaugeCard from '../ClimateGaugeCard/ClimateGaugeCard';
import ClimateRelationCard from '../ClimateRelationCard/ClimateRelationCard';
import ClimateTextCard from '../ClimateTextCard/ClimateTextCard';

interface ClimateSectionProps {
    pillars: Pillars;
}

export default function ClimateSection({ pillars }: ClimateSectionProps) {
    const climate = computeClimate(pillars);
    const factors = listClimateFactors(pillars, climate);

    return (
        <>
            <ClimateGaugeCard climate={climate} factors={factors} />
            <BelowFold>
                <ClimateRelationCard climate={climate} factors={factors} dayStem={pillars.day.stem} />
                <ClimateTextCard termKey={`monthClimate.${BRANCHES[pillars.month.branch]}`} />
                {pillars.hour && <ClimateTextCard termKey={`hourClimate.${BRANCHES[pillars.hour.branch]}`} />}
            </BelowFold>
        </>
    );
}
