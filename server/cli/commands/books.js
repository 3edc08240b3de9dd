import { formatDecimal } from '#core/typed-numbers.js';
import { bookRoutes } from '../../operator/book-routes.js';
import { csvText } from '../csv.js';
import { flagOf } from '../names.js';
import { commandsFor } from '../route-command.js';

const { routeCommand } = commandsFor(bookRoutes);

const COLUMNS = ['item', 'kg', 'co2_kg', 'count', 'points', 'amount', 'currency'];

const itemOf = (field) => flagOf(field).replaceAll('-', '_');

function reportCsv(report, { minorDigits, currency }) {
  const weighed = (item, { kg, co2Kg }) => ({ item, kg, co2_kg: co2Kg });
  return csvText(COLUMNS, [
    ...report.materials.map((material) => weighed(material.code, material)),
    weighed('all_materials', report),
    ...['pickups', 'households'].map((item) => ({ item, count: report[item] })),
    ...Object.entries(report.points).map(([field, points]) => ({ item: `points_${itemOf(field)}`, points })),
    ...Object.entries(report.money).map(([field, amountMinor]) => ({
      item: itemOf(field),
      amount: formatDecimal(amountMinor, minorDigits),
      currency,
    })),
  ]);
}

export function addCommands(program) {
  routeCommand(program, 'report', 'GET /admin/report', { asText: reportCsv, needsFeatures: false });
  routeCommand(program, 'log', 'GET /admin/actions', { hidden: ['id', 'operatorId'] });
}
