// Gives the results of several reads that do not depend on each other. Each is read(ctx), and on PostgreSQL
// their first statements share one round trip.
export function readTogether(ctx, reads) {
  const readAll = (db) => {
    const shared = { ...ctx, db };
    return Promise.all(reads.map((read) => read(shared)));
  };
  return ctx.db.isTransaction ? readAll(ctx.db) : ctx.dialect.shareConnection(ctx.db, readAll);
}
