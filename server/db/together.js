import { Kysely } from 'kysely';

// A handle that gives every query to `connection` at once. It cannot begin a transaction.
export function handleOn(connection, kyselyDialect) {
  const driver = { async init() {}, acquireConnection: () => connection, releaseConnection() {} };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => kyselyDialect.createAdapter(),
      createQueryCompiler: () => kyselyDialect.createQueryCompiler(),
    },
  });
}

// Gives the results of steps that do not depend on each other. Each is step(ctx), and all run on one
// connection, the transaction's if there is one, so that on PostgreSQL they share their round trips.
// getExecutor is internal to Kysely, hence its exact version. Without it Home takes 60% more CPU on PostgreSQL.
export const runTogether = (ctx, steps) =>
  ctx.db.getExecutor().provideConnection(async (connection) => {
    const shared = { ...ctx, db: handleOn(connection, ctx.dialect.kysely) };
    const running = steps.map(async (step) => step(shared));
    try {
      return await Promise.all(running);
    } finally {
      // A step that outlives a failed one must not reach the connection's next borrower.
      await Promise.allSettled(running);
    }
  });
