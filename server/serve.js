import { StartupError } from './config.js';
import { startSweeping } from './deadlines/deadlines.js';
import { buildApp } from './http/app.js';

// Listens and sweeps until SIGINT or SIGTERM, then finishes the requests in flight. Gives the address.
export async function serve(ctx, { servesWebApp }) {
  const { host, port } = ctx.config;
  const app = buildApp(ctx, { servesWebApp });
  await app.listen({ host, port }).catch((error) => {
    if (!error.syscall) throw error;
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT or HOST.`);
  });
  const stopSweeping = startSweeping(ctx);

  async function stop() {
    await Promise.all([app.close(), stopSweeping()]);
    await ctx.db.destroy();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  return app.listeningOrigin;
}
