// Lets a feature react to another's event, in the same transaction, without being imported by it.

// The event's hooks as steps for runTogether.
export const hookSteps = ({ features }, event, ...args) =>
  (features.hooks[event] ?? []).map((hook) => (ctx) => hook(ctx, ...args));

export async function runHooks(ctx, event, ...args) {
  const results = [];
  for (const step of hookSteps(ctx, event, ...args)) results.push(await step(ctx));
  return results;
}
