import { sql } from 'kysely';

// `box` is what boxAround gives. A compiled query takes this as a variant.
export const crossesMeridian = ({ west, east }) => west > east;

// The condition that a row's pin is in the box.
export function isInBox([latColumn, lngColumn], box, isAcrossMeridian = crossesMeridian(box)) {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  return sql`${lat} between ${box.south} and ${box.north}
    and (${lng} >= ${box.west} ${sql.raw(isAcrossMeridian ? 'or' : 'and')} ${lng} <= ${box.east})`;
}
