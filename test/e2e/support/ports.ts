export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8181);
