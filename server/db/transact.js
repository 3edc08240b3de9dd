import { extend } from '#core/records.js';

const MAX_TRIES = 4;

// Runs work(ctx) with a ctx whose db is a transaction, or joins the one that is already open.
// Work may run again after a deadlock, so its only side effects are queries and ctx.afterCommit tasks.
export async function transact(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);

  for (let tries = 1; ; tries++) {
    const tasks = [];
    let result;
    try {
      result = await ctx.db
        .transaction()
        .execute((db) => work(extend(ctx, { db, afterCommit: (task) => tasks.push(task) })));
    } catch (error) {
      if (tries < MAX_TRIES && ctx.dialect.isLostRace(error)) continue;
      throw error;
    }
    for (const task of tasks) await task(ctx);
    return result;
  }
}
