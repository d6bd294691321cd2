import concurrently from 'concurrently';

const previewPort = Number(process.env.GIDUNG_PORT ?? 8081);

// These stop the Expo CLI from contacting Expo's hosted services and from downloading the phone debugger.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

console.log(`Open the app at http://localhost:${previewPort}. The first load builds it and can take a minute.`);
console.log('Ctrl-C stops the app and the dev server.\n');

const { result } = concurrently(
    [
        { name: 'app', command: `expo start dev/browser --port ${previewPort}`, env: EXPO_ENVIRONMENT },
        { name: 'server', command: 'npm run --silent dev:server' },
    ],
    { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
    process.exitCode = 1;
});
