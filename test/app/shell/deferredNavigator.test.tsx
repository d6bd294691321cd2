import { render, screen } from '@testing-library/react-native';
import { Profiler, useLayoutEffect } from 'react';
import DeferredNavigator from '@/components/shell/DeferredNavigator/DeferredNavigator';
import TouchBlocker from '@/components/shell/TouchBlocker/TouchBlocker';

function CommitLogger({ label, log }) {
    useLayoutEffect(() => void log.push(label), [label, log]);
    return null;
}

/** Within one commit the screen is logged before the state, so a screen that is logged after it was deferred. */
function listCommits(initialKeys, nextKeys) {
    const log = [];
    const createStack = (keys, label) => (
        <>
            <DeferredNavigator state={{ index: keys.length - 1, routes: keys.map((key) => ({ key })) }}>
                <CommitLogger label={`${label} screen`} log={log} />
            </DeferredNavigator>
            <CommitLogger label={`${label} state`} log={log} />
        </>
    );
    render(createStack(initialKeys, 'initial')).rerender(createStack(nextKeys, 'next'));
    return log.filter((label) => label.startsWith('next'));
}

/** Focuses a second route, and returns the number of touch blockers after each resulting commit. */
function listBlockerCounts(navigatorType) {
    const blockerCounts = [];
    const routes = [{ key: 'first' }, { key: 'second' }];
    const countBlockers = (_id, phase) =>
        phase === 'update' && blockerCounts.push(screen.UNSAFE_queryAllByType(TouchBlocker).length);
    const createNavigator = (index) => (
        <Profiler id="navigator" onRender={countBlockers}>
            <DeferredNavigator state={{ type: navigatorType, index, routes }}>{null}</DeferredNavigator>
        </Profiler>
    );
    render(createNavigator(0)).rerender(createNavigator(1));
    return blockerCounts;
}

test('a pushed screen is committed after the navigation state', () => {
    expect(listCommits(['list'], ['list', 'chart'])).toEqual(['next state', 'next screen']);
});

test.each([
    ['a pop', ['list']],
    ['a replacement', ['list', 'notes']],
    ['an update inside the focused route', ['list', 'chart']],
])('%s is committed with the navigation state', (_, nextKeys) => {
    expect(listCommits(['list', 'chart'], nextKeys)).toEqual(['next screen', 'next state']);
});

test('a stack blocks touches until the pushed screen is committed', () => {
    expect(listBlockerCounts('stack')).toEqual([1, 0]);
});

test('tabs accept touches while the next tab renders', () => {
    expect(listBlockerCounts('tab')).toEqual([0, 0]);
});
