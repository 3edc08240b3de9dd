import { formatDecimal } from '#core/typed-numbers.js';
import { payoutRoutes } from '../../operator/payout-routes.js';
import { csvText } from '../csv.js';
import { atDesk } from '../desk.js';
import { moneyText } from '../output.js';
import { commandsFor } from '../route-command.js';

const { commandGroup } = commandsFor(payoutRoutes);

const COLUMNS = ['id', 'kind', 'amount', 'currency', 'holder', 'account', 'chargeRef', 'name', 'createdAt'];

// A spreadsheet would drop leading zeros and round a long number. The apostrophe marks it as text.
const asText = (account) => (/^(0\d*|\d{12,}|\d+e\d+)$/i.test(account) ? `'${account}` : account);

const payoutsCsv = ({ items }, { minorDigits }) =>
  csvText(
    COLUMNS,
    items.map((payout) => ({
      ...payout,
      amount: formatDecimal(payout.amountMinor, minorDigits),
      account: asText(payout.account),
    })),
    // Names are users' own text. Excel needs the mark to read them as UTF-8.
    { escape_formulas: true, bom: true },
  );

const rowsOf = async (desk, id) =>
  (await desk.list('GET /admin/payout-batches/:id/payouts', { params: { id: id.trim() } })).items;

// Standard output holds the file alone. What the operator must know about it goes to standard error.
async function exportBatch(desk) {
  const { batch, onHold, inEarlierBatches } = await desk.call('POST /admin/payout-batches');
  const remarks = [
    batch
      ? `Batch ${batch.id}: ${batch.payouts} to pay, ${moneyText(batch.totalMinor, desk.ctx.city)} in all.\n` +
        `Once the bank has paid it, run "greenstoop batches paid ${batch.id}".`
      : 'Nothing new to pay.',
    onHold && `Left out: ${onHold} on hold until a case is settled.`,
    inEarlierBatches &&
      `Left out: ${inEarlierBatches} exported before and not yet marked. "greenstoop batches" lists the batches.`,
  ];
  console.error(remarks.filter(Boolean).join('\n'));
  return { batch, items: batch ? await rowsOf(desk, batch.id) : [] };
}

// A file for the bank never holds a row that is known to be paid, or that may have been before a restore.
async function exportAgain(desk, id) {
  const rows = await rowsOf(desk, id);
  const withStatus = (...statuses) => rows.filter(({ status }) => statuses.includes(status));
  const [marked, held] = [withStatus('paid', 'failed').length, withStatus('on_hold').length];
  if (marked) console.error(`Left out: ${marked} already marked paid or failed.`);
  if (held) console.error(`Left out: ${held} on hold until the restore's case is closed.`);
  return { items: withStatus('exported') };
}

export function addCommands(program) {
  const hidden = ['currency', 'userId'];
  commandGroup(program, 'payouts', 'Pay users by hand when there is no gateway', {
    list: ['GET /admin/payouts', { hidden }],
    paid: 'POST /admin/payouts/:id/paid',
    failed: 'POST /admin/payouts/:id/failed',
  })
    .command('csv')
    .description('Record a batch of all that may be paid and is in no batch yet, and print it as CSV')
    .action(atDesk(exportBatch, payoutsCsv));

  commandGroup(program, 'batches', 'Print an exported batch of payouts again, or mark it paid', {
    list: 'GET /admin/payout-batches',
    show: ['GET /admin/payout-batches/:id/payouts', { hidden: [...hidden, 'batchId'] }],
    paid: 'POST /admin/payout-batches/:id/paid',
  })
    .command('csv <id>')
    .description('Print a batch again, without the rows that have been marked since')
    .action(atDesk(exportAgain, payoutsCsv));
}
