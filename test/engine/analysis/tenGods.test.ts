import { explainTenGod, getBranchTenGod, getFamilyMembers, getTenGod } from '@/engine/analysis';

import { parseBranch, parseStem } from './support';

test.each([
    ['peer', '甲乙丙丁戊己庚辛壬癸'],
    ['robWealth', '乙甲丁丙己戊辛庚癸壬'],
    ['eatingGod', '丙丁戊己庚辛壬癸甲乙'],
    ['hurtingOfficer', '丁丙己戊辛庚癸壬乙甲'],
    ['indirectWealth', '戊己庚辛壬癸甲乙丙丁'],
    ['directWealth', '己戊辛庚癸壬乙甲丁丙'],
    ['indirectOfficer', '庚辛壬癸甲乙丙丁戊己'],
    ['directOfficer', '辛庚癸壬乙甲丁丙己戊'],
    ['indirectSeal', '壬癸甲乙丙丁戊己庚辛'],
    ['directSeal', '癸壬乙甲丁丙己戊辛庚'],
])('the %s of the day stems 甲 to 癸 is %s', (tenGod, stems) => {
    const tenGods = [...stems].map((stem, dayStem) => getTenGod(dayStem, parseStem(stem)));
    expect(tenGods).toEqual(Array(10).fill(tenGod));
});

test.each([
    ['子', 'directSeal'],
    ['午', 'hurtingOfficer'],
    ['巳', 'eatingGod'],
    ['亥', 'indirectSeal'],
])('%s takes the polarity of its main qi, so for 甲 it is %s', (branch, expected) => {
    expect(getBranchTenGod(parseStem('甲'), parseBranch(branch))).toBe(expected);
});

test('the evidence names both elements, their relation and both polarities', () => {
    expect(explainTenGod(parseStem('庚'), parseStem('丁'))).toEqual({
        tenGod: 'directOfficer',
        day: { stem: 6, element: 'metal', polarity: 'yang' },
        other: { stem: 3, element: 'fire', polarity: 'yin' },
        relation: 'controlledBy',
        isSamePolarity: false,
    });
});

test.each([
    ['directOfficer', 'male', ['children'], []],
    ['directOfficer', 'female', ['husband'], []],
    ['directWealth', 'male', ['wife'], []],
    ['directWealth', 'female', [], ['motherInLaw']],
    ['eatingGod', 'male', [], ['grandson']],
    ['eatingGod', 'female', ['children'], []],
    ['indirectWealth', 'male', ['father'], ['otherPartner']],
    ['directSeal', 'female', ['mother'], []],
] as const)('%s in a %s chart stands for %j and %j', (tenGod, gender, sixRelations, extended) => {
    expect(getFamilyMembers(tenGod, gender)).toEqual({ sixRelations, extended });
});
