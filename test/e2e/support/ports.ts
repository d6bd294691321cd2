export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8181);

/** Where the preview expects the community server. */
export const SERVER_PORT = PREVIEW_PORT + 1;

/** Where the tests read that server's sign-in codes and database address. */
export const CONTROL_PORT = PREVIEW_PORT + 2;
