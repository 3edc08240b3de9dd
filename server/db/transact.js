const MAX_TRIES = 4;

// Runs work(ctx) with a ctx whose db is a transaction, or joins the one that is already open.
// Work may run again after a deadlock, so its only side effects are queries and tasks for after the commit:
// those given to ctx.atCommit run first, then those given to ctx.afterCommit, which may be slow.
export async function transact(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);

  for (let tries = 1; ; tries++) {
    const tasks = [];
    const [atCommit, afterCommit] = [(task) => tasks.unshift(task), (task) => tasks.push(task)];
    let result;
    try {
      result = await ctx.db.transaction().execute((db) => work({ atCommit, afterCommit, ...ctx, db }));
    } catch (error) {
      if (tries < MAX_TRIES && ctx.dialect.isLostRace(error)) continue;
      throw error;
    }
    for (const task of tasks) await task(ctx);
    return result;
  }
}
