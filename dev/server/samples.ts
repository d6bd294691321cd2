import type { Member } from '@contract/members';
import type { CreatePostRequest } from '@contract/posts';

interface TestLogin {
    email: string;
    nickname: string;
    role: Member['role'];
}

export const TEST_LOGINS = {
    exampleA: { email: 'a@example.com', nickname: 'Example A', role: 'member' },
    exampleB: { email: 'b@example.com', nickname: '예시 B', role: 'member' },
    exampleC: { email: 'c@example.com', nickname: '예시 C', role: 'member' },
    moderator: { email: 'moderator@example.com', nickname: 'Example Mod', role: 'moderator' },
} satisfies Record<string, TestLogin>;

export type LoginName = keyof typeof TEST_LOGINS;

interface SampleThread {
    author: LoginName;
    ageHours: number;
    post: CreatePostRequest;
    comments: { author: LoginName; body: string; spamReporters?: LoginName[] }[];
}

/** Model-written study questions, oldest first. */
export const SAMPLE_THREADS: SampleThread[] = [
    {
        author: 'exampleC',
        ageHours: 120,
        post: {
            title: '지장간은 어떤 순서로 외우면 좋을까요?',
            body: '천간과 지지는 익혔는데 지장간에서 막혔습니다. 열두 개를 통째로 외우는 것 말고, 규칙으로 이해하는 방법이 있을까요?',
            tags: ['지장간', '입문'],
        },
        comments: [
            {
                author: 'exampleB',
                body: '생지(寅申巳亥), 왕지(子午卯酉), 고지(辰戌丑未)로 묶어 보세요. 정기는 그 지지와 같은 오행이고, 생지와 고지의 중기는 삼합으로 이루는 오행입니다.',
            },
            { author: 'exampleC', body: '寅午戌이 화국이라 寅에 丙, 戌에 丁이 드는군요. 감사합니다.' },
        ],
    },
    {
        author: 'exampleA',
        ageHours: 75,
        post: {
            title: 'Twelve spirit stars: year branch or day branch?',
            body: 'One of my books counts the twelve spirit stars from the year branch and another from the day branch, so the same chart gets two different rows. Which do you study with, and why?',
            tags: ['spirit stars', 'schools'],
        },
        comments: [
            {
                author: 'moderator',
                body: 'Both are in use. The year branch is the older basis. Whichever you choose, say so when you post a chart, so that others can follow your working.',
            },
            {
                author: 'exampleC',
                body: 'Paid readings, half price today! (A sample of spam, for the moderation queue.)',
                spamReporters: ['exampleA', 'exampleB'],
            },
        ],
    },
    {
        author: 'exampleB',
        ageHours: 49,
        post: {
            title: '밤 11시 40분생은 일주를 어느 날로 보나요?',
            body: '23시부터 다음 날 일주를 쓰는 책도 있고, 자정까지는 그날 일주를 쓰는 책도 있네요. 일간이 바뀌면 십신이 전부 달라지는데, 공부할 때는 어느 쪽을 기준으로 삼으시나요?',
            tags: ['야자시', '일주'],
        },
        comments: [
            {
                author: 'exampleC',
                body: '경도 보정부터 확인해 보세요. 서울이라면 32분쯤 빼서 23시 8분이니 여전히 자시입니다. 저는 두 명식을 나란히 놓고 비교합니다.',
            },
        ],
    },
    {
        author: 'exampleA',
        ageHours: 26,
        post: {
            title: 'Why is 1 January 2000 still a 己卯 year?',
            body: 'I entered noon on 1 January 2000 as a practice chart and expected 庚辰, the year of the dragon. The year pillar shows 己卯. What am I missing?',
            tags: ['beginner', 'solar terms'],
            chartSnapshot: {
                gender: 'male',
                pillars: {
                    year: { stem: 5, branch: 3 },
                    month: { stem: 2, branch: 0 },
                    day: { stem: 4, branch: 6 },
                    hour: { stem: 4, branch: 6 },
                },
            },
        },
        comments: [
            {
                author: 'exampleB',
                body: 'The year changes at the Start of Spring (立春), which fell on 4 February in 2000. Neither 1 January nor Lunar New Year moves it.',
            },
        ],
    },
    {
        author: 'exampleC',
        ageHours: 3,
        post: {
            title: '태어난 시를 모르면 어디까지 볼 수 있나요?',
            body: '시주 없이 세운 연습용 명식입니다. 월지 午와 일지 巳에 일간도 丁이라 화가 많은데, 세 기둥만으로 조후를 따져 봐도 될까요?',
            tags: ['조후', '입문'],
            chartSnapshot: {
                name: '예시 A',
                gender: 'female',
                pillars: {
                    year: { stem: 4, branch: 4 },
                    month: { stem: 4, branch: 6 },
                    day: { stem: 3, branch: 5 },
                    hour: null,
                },
            },
        },
        comments: [],
    },
];
