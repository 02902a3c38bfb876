export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
