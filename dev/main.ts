import concurrently from 'concurrently';

const previewPort = Number(process.env.GIDUNG_PORT ?? 8081);

const { result } = concurrently(
    [
        // EXPO_OFFLINE stops the Expo CLI from contacting Expo's hosted services.
        { name: 'app', command: `expo start dev/browser --port ${previewPort}`, env: { EXPO_OFFLINE: '1' } },
        { name: 'server', command: 'npm run --silent dev:server' },
    ],
    { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
    process.exitCode = 1;
});
