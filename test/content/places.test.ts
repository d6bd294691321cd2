import { findPlace, listPlaces } from '@/content/places';
import { searchPlaces, searchTimeZones } from '@/content/placeSearch';
import { DEFAULT_LONGITUDE } from '@/engine';
import { isKnownTimeZone } from '@/engine/time/zoneHistory';

test.each([
    ['seoul', 'Seoul'],
    ['부산', 'Busan'],
    ['ㄴㅇ', 'New York'],
    ['로스앤', 'Los Angeles'],
    ['LA', 'Los Angeles'],
    ['sao paulo', 'São Paulo'],
    ['DUSSELDORF', 'Düsseldorf'],
    ['st louis', 'St. Louis'],
    ['xian', "Xi'an"],
    ['Paris, France', 'Paris'],
    ['경기도 수원', 'Suwon'],
    ['경북', 'North Gyeongsang'],
    ['충남', 'South Chungcheong'],
    ['경북 포항시', 'Pohang'],
    ['경기 용인', 'Yongin'],
    ['강원특별자치도', 'Gangwon'],
    ['강원특별자치도 춘천시', 'Chuncheon'],
    ['전북특별자치도', 'North Jeolla'],
    ['제주특별자치도', 'Jeju'],
    ['제주도', 'Jeju'],
    ['제주특별자치도 서귀포시', 'Seogwipo'],
    ['세종특별자치시', 'Sejong'],
    ['울릉군', 'Ulleung'],
    ['미국 뉴욕', 'New York'],
    ['서울특별시', 'Seoul'],
    ['수원시', 'Suwon'],
    ['부산'.normalize('NFD'), 'Busan'],
    ['samoa', 'Apia'],
])('the first result for %j is %s', (query, expectedName) => {
    expect(searchPlaces(query)[0].name.en).toBe(expectedName);
});

test('an empty query lists every place in order', () => {
    expect(searchPlaces('')).toEqual(listPlaces());
});

test('a query that matches nothing has no results', () => {
    expect(searchPlaces('atlantis')).toEqual([]);
});

test.each([
    ['서울', 'Asia/Seoul'],
    ['seattle', 'America/Los_Angeles'],
    ['America/New_York', 'America/New_York'],
    ['boise', 'America/Boise'],
])('the first time zone for %j is %s', (query, expectedTimeZone) => {
    expect(searchTimeZones(query)[0].timeZone).toBe(expectedTimeZone);
});

test('the engine knows every time zone offered', () => {
    expect(searchTimeZones('').filter(({ timeZone }) => !isKnownTimeZone(timeZone))).toEqual([]);
});

test('fixed-offset zones are not offered', () => {
    expect(searchTimeZones('Etc/GMT')).toEqual([]);
});

test('the default longitude is Seoul', () => {
    expect(findPlace({ longitude: DEFAULT_LONGITUDE }).id).toBe('kr-seoul');
});

test('every place is found from the fields that a chart saves', () => {
    const foundPlaces = listPlaces().map(({ id, longitude, timeZone }) =>
        findPlace({ placeId: id, longitude, timeZone }),
    );

    expect(foundPlaces).toEqual(listPlaces());
});

test('a placeId that contradicts the longitude is ignored', () => {
    expect(findPlace({ placeId: 'kr-seoul', longitude: 127.12345 })).toBeUndefined();
});
