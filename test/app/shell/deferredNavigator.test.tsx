import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import DeferredNavigator from '@/components/shell/DeferredNavigator/DeferredNavigator';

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
