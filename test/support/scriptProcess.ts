import { spawn } from 'node:child_process';
import path from 'node:path';
import { waitUntil } from './waitUntil';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

async function isHealthy(serverUrl: string): Promise<boolean> {
    const response = await fetch(`${serverUrl}/health`, { method: 'HEAD' }).catch(() => undefined);
    return response?.ok ?? false;
}

/** Runs `command` in the project. Of this process's environment it inherits only libpq's PG* variables. */
export function spawnCommand(command: string, commandArguments: string[], environment: Record<string, string>) {
    const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
    const child = spawn(command, commandArguments, {
        cwd: PROJECT_DIRECTORY,
        env: { ...Object.fromEntries(postgresVariables), NODE_ENV: 'production', ...environment },
    });
    let output = '';
    let hasExited = false;
    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
    }
    const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve)).finally(
        () => (hasExited = true),
    );

    /** Resolves with the exit code. */
    function stop(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
    }

    return {
        pid: child.pid,
        /** Standard output and standard error so far. */
        getOutput: () => output,
        waitForExit: () => exitCode,
        async waitUntilHealthy(serverUrl: string) {
            await waitUntil(() => hasExited || isHealthy(serverUrl)).catch(() => stop('SIGKILL'));
            if (hasExited) {
                throw new Error(`${child.spawnargs.join(' ')} never answered at ${serverUrl}. Its output:\n${output}`);
            }
        },
        stop,
    };
}

/** Runs a TypeScript file of the project. */
export function spawnScript(scriptPath: string, environment: Record<string, string>, scriptArguments: string[] = []) {
    return spawnCommand(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], environment);
}
