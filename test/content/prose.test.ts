import { LANGUAGES } from '@/Constants';
import { DAY_PILLAR_ROWS, GLOSSARY_ENTRIES } from './studyText';

const DAY_PILLAR_FIELDS = [
    'image',
    'shapeText',
    'stemAnimal',
    'tangChart',
    'occupationBasis',
    'health',
    'interpretation',
];

const READER_ADDRESS_PATTERNS = {
    en: /\b(you|your|yours|yourself)\b/i,
    ko: /당신|여러분|세요|십시오|것이 좋습니다/,
};

const SENTENCE_END_PATTERNS = { en: /[.?][”’)]?$/, ko: /니다\.$/ };

/** Two texts that share this fraction of their word triples are one template with a few words swapped. */
const MAX_SHARED_TRIPLE_FRACTION = 0.4;

function splitSentences(text) {
    return text.split(/(?<=[.?][”’]?)\s+/);
}

function listWordTriples(text) {
    const words = text.replace(/\p{Script=Han}+/gu, '#').split(' ');
    return [...new Set(words.slice(2).map((word, index) => `${words[index]} ${words[index + 1]} ${word}`))];
}

describe.each(LANGUAGES)('the study text in %s', (language) => {
    const explanations = [
        ...GLOSSARY_ENTRIES.map(({ body }) => body[language]),
        ...DAY_PILLAR_ROWS.map(({ interpretation }) => interpretation[language]),
    ];
    const sentences = [
        ...GLOSSARY_ENTRIES.flatMap(({ body, schools }) => (schools ? [body, schools] : [body])),
        ...DAY_PILLAR_ROWS.flatMap((row) => DAY_PILLAR_FIELDS.map((field) => row[field])),
    ].flatMap((text) => splitSentences(text[language]));

    test('explains each term and day pillar in two to four sentences', () => {
        expect(explanations.filter((text) => ![2, 3, 4].includes(splitSentences(text).length))).toEqual([]);
    });

    test('is written in whole sentences', () => {
        expect(sentences.filter((sentence) => !SENTENCE_END_PATTERNS[language].test(sentence))).toEqual([]);
    });

    test('repeats no sentence', () => {
        expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
    });

    test('has no explanation that is another with the names swapped', () => {
        const tripleLists = explanations.map(listWordTriples);
        const tripleSets = tripleLists.map((triples) => new Set(triples));

        const templatedTexts = explanations.filter((_, index) =>
            tripleSets.slice(0, index).some((earlierTriples) => {
                const sharedCount = tripleLists[index].filter((triple) => earlierTriples.has(triple)).length;
                return sharedCount / tripleLists[index].length >= MAX_SHARED_TRIPLE_FRACTION;
            }),
        );

        expect(templatedTexts).toEqual([]);
    });

    test('never addresses the reader', () => {
        expect(sentences.filter((sentence) => READER_ADDRESS_PATTERNS[language].test(sentence))).toEqual([]);
    });
});
