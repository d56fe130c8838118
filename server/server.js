import { buildApp } from "./app.js";

/** Builds the server and listens. Resolves to `{app, url, close}`. */
export const startServer = async ({ port, host = "127.0.0.1", ...options }) => {
  const app = await buildApp(options);
  try {
    const url = await app.listen({ port, host });
    return { app, url, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
};
