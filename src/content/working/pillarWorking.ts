import {
    type Birth,
    type BirthEvidence,
    computePillars,
    explainBirth,
    getBranchHours,
    getPillarByIndex,
    getSexagenaryIndex,
    listHourPillarOptions,
    listMonthPillarOptions,
    type Pillar,
    type Pillars,
    SEXAGENARY_CYCLE,
} from '@/engine';
import type { FlowNode, WorkingBlock } from '@/types/working';
import { createBranchGroup, createPillarGroup, createStemGroup, formatGroups } from '../characterGroups';
import { formatDate, formatTime } from '../dateFormat';
import { getTermTitle } from '../glossary';
import { createBirthStep, createClockSteps, createComparisonNote, createTermStep } from './clockWorking';
import type { SubjectOf, Wording } from './wording';

const [FIRST_PILLAR] = SEXAGENARY_CYCLE;

interface ExplainedBirth {
    birth: Birth;
    evidence: BirthEvidence;
    pillars: Pillars;
}

/** The stem of a month or hour: the parent stem fixes the first of twelve pillars, and the rest follow in order. */
function createStemBlocks(
    position: 'month' | 'hour',
    parentNode: FlowNode,
    sequence: Pillar[],
    pillar: Pillar,
    { t }: Wording,
): WorkingBlock[] {
    const nodes = [
        parentNode,
        { value: [createPillarGroup(sequence[0])], caption: t(`${position}.first`) },
        { value: [createPillarGroup(pillar)], caption: t(`parts.${position}.pillar`) },
    ];
    const cells = sequence.map((item) => ({
        characters: createPillarGroup(item),
        isCurrent: item.branch === pillar.branch,
    }));
    return [
        { type: 'text', text: t(`${position}.stemRule`) },
        { type: 'flow', nodes },
        { type: 'sequence', columnCount: 6, cells },
    ];
}

function buildYearWorking({ birth, evidence, pillars }: ExplainedBirth, wording: Wording): WorkingBlock[] {
    const { t, script } = wording;
    const { sajuYear, jeol } = evidence.year;
    const calendarYear = evidence.solarDate.year;
    const elapsedYears = getSexagenaryIndex(pillars.year);
    const isAfterStart = sajuYear === calendarYear;
    const termStep = createTermStep(jeol, t('year.start'), wording);
    const birthStep = createBirthStep(birth, evidence, wording);
    const steps = [
        ...(isAfterStart ? [termStep, birthStep] : [birthStep, termStep]),
        {
            label: t('year.sajuYear'),
            value: String(sajuYear),
            detail: t(isAfterStart ? 'year.afterStart' : 'year.beforeStart', { calendarYear }),
        },
    ];
    const nodes = [
        { value: [createPillarGroup(FIRST_PILLAR)], caption: String(sajuYear - elapsedYears) },
        {
            value: [createPillarGroup(pillars.year)],
            caption: String(sajuYear),
            connectorLabel: `+${t('units.years', { count: elapsedYears })}`,
        },
    ];
    return [
        { type: 'steps', steps },
        createComparisonNote(evidence, wording),
        {
            type: 'text',
            text: t('year.cycle', { firstPillar: formatGroups([createPillarGroup(FIRST_PILLAR)], script) }),
        },
        { type: 'flow', nodes },
    ];
}

function buildMonthWorking({ birth, evidence, pillars }: ExplainedBirth, wording: Wording): WorkingBlock[] {
    const { t, language } = wording;
    const { jeol, nextJeol } = evidence.month;
    const steps = [
        createTermStep(jeol, t('month.start'), wording),
        createBirthStep(birth, evidence, wording),
        createTermStep(nextJeol, t('month.end'), wording),
    ];
    const branchNodes = [
        { value: getTermTitle(`solarTerm.${jeol.id}`, language), caption: t('month.term') },
        { value: [createBranchGroup(pillars.month.branch)], caption: t('parts.month.branch') },
    ];
    const yearStemNode = { value: [createStemGroup(pillars.year.stem)], caption: t('parts.year.stem') };
    return [
        { type: 'steps', steps },
        createComparisonNote(evidence, wording),
        { type: 'flow', nodes: branchNodes },
        ...createStemBlocks('month', yearStemNode, listMonthPillarOptions(pillars.year), pillars.month, wording),
    ];
}

function buildDayWorking({ birth, evidence, pillars }: ExplainedBirth, wording: Wording): WorkingBlock[] {
    const { t, script } = wording;
    const { date, sexagenaryIndex, advancedByRatHour } = evidence.day;
    const firstPillar = formatGroups([createPillarGroup(FIRST_PILLAR)], script);
    const nodes: FlowNode[] = [
        { value: [createPillarGroup(FIRST_PILLAR)], caption: t('day.cycleStart') },
        {
            value: [createPillarGroup(getPillarByIndex(sexagenaryIndex))],
            caption: formatDate(date),
            connectorLabel: `+${t('units.days', { count: sexagenaryIndex })}`,
        },
    ];
    const blocks: WorkingBlock[] = [
        createClockSteps(birth, evidence, wording),
        { type: 'text', text: t('day.cycle', { firstPillar }) },
        { type: 'flow', nodes },
    ];
    if (advancedByRatHour) {
        const nextDayNode = {
            value: [createPillarGroup(pillars.day)],
            caption: t('parts.day.pillar'),
            connectorLabel: t('ratHour.label'),
        };
        blocks.push({ type: 'flow', nodes: [nodes[1], nextDayNode] });
    }
    return blocks;
}

function buildHourWorking({ birth, evidence, pillars }: ExplainedBirth, wording: Wording): WorkingBlock[] {
    const { t } = wording;
    const { day, hour } = pillars;
    if (!hour || !evidence.clock) {
        return [{ type: 'text', text: t('hour.unknown') }];
    }
    const [firstHour, lastHour] = getBranchHours(hour.branch);
    const branchNodes = [
        {
            value: formatTime(evidence.clock.correctedDateTime),
            caption: getTermTitle('time.correctedTime', wording.language),
        },
        {
            value: [createBranchGroup(hour.branch)],
            caption: `${formatTime({ hour: firstHour, minute: 0 })}–${formatTime({ hour: lastHour, minute: 59 })}`,
        },
    ];
    const followsNextDay = evidence.appliedRatHourRule === 'split';
    const stemDay = followsNextDay ? getPillarByIndex(getSexagenaryIndex(day) + 1) : day;
    const dayStemNode = {
        value: [createStemGroup(stemDay.stem)],
        caption: t(followsNextDay ? 'hour.nextDayStem' : 'parts.day.stem'),
    };
    const sequence = listHourPillarOptions(stemDay)
        .filter(({ splitOnly }) => !splitOnly)
        .map(({ pillar }) => pillar);
    return [
        createClockSteps(birth, evidence, wording),
        { type: 'flow', nodes: branchNodes },
        ...createStemBlocks('hour', dayStemNode, sequence, hour, wording),
    ];
}

const BUILDERS = { year: buildYearWorking, month: buildMonthWorking, day: buildDayWorking, hour: buildHourWorking };

export function buildPillarWorking({ birth, position }: SubjectOf<'pillar'>, wording: Wording): WorkingBlock[] {
    return BUILDERS[position](
        { birth, evidence: explainBirth(birth), pillars: computePillars(birth).pillars },
        wording,
    );
}
