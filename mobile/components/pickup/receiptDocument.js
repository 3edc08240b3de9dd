import { printable } from '../../utils/printable';

// Takes what `receiptWords` gives.
export const receiptDocument = ({ title, reference, lines, totals, facts, door }) =>
  printable({
    title,
    reference,
    blocks: [
      ...lines.map(({ name, points, figures, zeroReason }) => ({
        heading: `${name}: ${points}`,
        rows: figures,
        remark: zeroReason,
      })),
      { rows: totals },
      { rows: [...facts, ...door] },
    ],
  });
