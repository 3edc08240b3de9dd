import { stringify } from 'csv-stringify/sync';
import { formatDecimal } from '#core/typed-numbers.js';
import { atDesk } from './desk.js';
import { commandGroup } from './route-command.js';
import { harmless } from './terminal.js';

const COLUMNS = ['id', 'kind', 'amount', 'currency', 'holder', 'account', 'chargeRef', 'name', 'createdAt'];

// A spreadsheet would drop leading zeros and round a long number. The apostrophe marks it as text.
const asText = (account) => (/^(0\d*|\d{12,}|\d+e\d+)$/i.test(account) ? `'${account}` : account);

function payoutsCsv(payouts, { minorDigits }) {
  const rows = payouts.map((payout) => ({
    ...payout,
    amount: formatDecimal(payout.amountMinor, minorDigits),
    account: asText(payout.account),
  }));
  return stringify(rows, {
    header: true,
    columns: COLUMNS,
    // Excel needs the mark to read UTF-8.
    bom: true,
    cast: { string: harmless },
    escape_formulas: true,
    // Where the decimal sign is a comma, spreadsheets split cells at semicolons.
    quoted_match: /;/,
  });
}

async function exportPayable(desk) {
  const { items } = await desk.list('GET /admin/payouts');
  const payable = items.filter((payout) => payout.status === 'waiting');
  const held = items.length - payable.length;
  if (held) console.error(`Left out: ${held} on hold until a case is settled.`);
  process.stdout.write(payoutsCsv(payable, desk.ctx.city));
}

export function addPayoutCommands(program) {
  commandGroup(
    program,
    'payouts',
    'Pay users by hand when there is no gateway',
    ['GET /admin/payouts', { hidden: ['currency', 'userId'] }],
    { paid: 'POST /admin/payouts/:id/paid', failed: 'POST /admin/payouts/:id/failed' },
  )
    .command('csv')
    .description('Print every payout that may be paid now, as CSV')
    .action(atDesk(exportPayable));
}
