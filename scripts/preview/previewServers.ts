const CONFIG = { configFile: 'dev/vite.config.mts', logLevel: 'warn' } as const;

export interface PreviewServer {
  origin: string;
  close(): Promise<void>;
}

/** Serves the preview as `npm run dev` does, on a free loopback port. */
export async function startDevServer(): Promise<PreviewServer> {
  const { createServer } = await import('vite');
  // Saving a file must not reload a page in the middle of a flow.
  const server = await createServer({
    ...CONFIG,
    server: { port: 0, watch: null },
  });
  await server.listen();
  return {
    origin: new URL(server.resolvedUrls!.local[0]).origin,
    close: () => server.close(),
  };
}

/** Serves a production build of the preview, which loads and runs faster. */
export async function startBuildServer(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  await build(CONFIG);
  const server = await preview({ ...CONFIG, preview: { port: 0 } });
  return {
    origin: new URL(server.resolvedUrls!.local[0]).origin,
    close: () => server.close(),
  };
}
