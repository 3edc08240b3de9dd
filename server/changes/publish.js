// Tells open apps, after the commit, that a record changed: publishChange(ctx, audience, kind, id).
// The audience is a list of user ids, in which nulls are skipped, or { role }, or 'everyone'.
export async function publishChange() {}
