// Lets a feature react to another's event, in the same transaction, without being imported by it.
export async function runHooks(ctx, event, ...args) {
  const results = [];
  for (const hook of ctx.features.hooks[event] ?? []) results.push(await hook(ctx, ...args));
  return results;
}
