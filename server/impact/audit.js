import { sql } from 'kysely';
import { MAX_PROBLEMS_PER_CHECK } from '../ledger/audit.js';

// Erased residents keep their pickups, anonymous, and lose their totals.
export async function auditImpact({ db }) {
  const { rows } = await sql`
    select "userId" from (
      select "userId", "centiKg", pickups from "impactTotals" where kind = 'lifetime'
      union all select "residentId", -"centiKg", -1 from pickups where status = 'completed'
    ) as sides
    join users on users.id = "userId" and "erasedAt" is null
    group by "userId" having sum("centiKg") <> 0 or sum(pickups) <> 0
    limit ${sql.lit(MAX_PROBLEMS_PER_CHECK)}`.execute(db);
  return rows.map(({ userId }) => `The impact of user ${userId} differs from their completed pickups`);
}
