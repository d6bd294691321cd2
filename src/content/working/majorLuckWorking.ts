import { millisecondsInDay } from 'date-fns/constants';
import { computeChart, explainBirth } from '@/engine';
import type { FlowNode, WorkingBlock } from '@/types/working';
import { createPillarGroup, createStemGroup } from '../characterGroups';
import { getTermTitle } from '../glossary';
import { createBirthStep, createComparisonNote, createTermStep } from './clockWorking';
import { formatDuration } from './timeFormat';
import type { SubjectOf, Wording } from './wording';

/** Truncates, so that 2.499 is not shown as 2.50 and then rounded down. */
function formatTwoDecimals(value: number): string {
    return (Math.floor(value * 100) / 100).toFixed(2);
}

export function buildMajorLuckWorking({ birth }: SubjectOf<'majorLuck'>, wording: Wording): WorkingBlock[] {
    const { t, language } = wording;
    const evidence = explainBirth(birth);
    const { gender, yearStem, isYangYear, direction, jeol, durationMs, exactStartAge, startAge } = evidence.luck;
    const { pillars, daewoon } = computeChart(birth);

    const directionNodes: FlowNode[] = [
        {
            value: [createStemGroup(yearStem)],
            caption: `${t('parts.year.stem')}\n${t(isYangYear ? 'polarity.yang' : 'polarity.yin')}`,
        },
        { value: t(`luck.${gender}`), caption: t('luck.gender'), connector: 'plus' },
        { value: t(`luck.${direction}.name`), caption: t('luck.direction') },
    ];
    const steps = [
        createBirthStep(birth, evidence, wording),
        createTermStep(jeol, t(`luck.${direction}.term`), wording),
        { label: t('luck.duration'), value: formatDuration(durationMs, wording), detail: t('luck.durationDetail') },
        {
            label: t('luck.divide'),
            value: `${formatTwoDecimals(durationMs / millisecondsInDay)} ÷ 3 ≈ ${formatTwoDecimals(exactStartAge)}`,
            detail: t('luck.divideDetail'),
        },
        { label: getTermTitle('luck.startAge', language), value: String(startAge), detail: t('luck.rounding') },
    ];
    const periodNodes = [
        { value: [createPillarGroup(pillars.month)], caption: t('parts.month.pillar') },
        ...daewoon.slice(0, 2).map((period) => ({
            value: [createPillarGroup(period)],
            caption: t('luck.fromAge', { age: period.startAge }),
        })),
    ];
    return [
        { type: 'flow', nodes: directionNodes },
        { type: 'text', text: t(`luck.${direction}.reason`) },
        { type: 'steps', steps },
        ...(evidence.clock ? [] : [createComparisonNote(evidence, wording)]),
        { type: 'text', text: t(`luck.${direction}.periods`) },
        { type: 'flow', nodes: periodNodes },
    ];
}
