import { SingleBar } from 'cli-progress';

// Runs work(progress), where progress(step, done, total) draws a bar. It draws only on a terminal.
export async function withProgress(work, stream = process.stderr) {
  const bar = new SingleBar({
    stream,
    format: '{step} {bar} {percentage}%  {duration_formatted}',
    clearOnComplete: true,
    // Ctrl+C would otherwise leave the terminal's line wrapping off.
    linewrap: true,
  });
  let shown;
  function progress(step, done, total) {
    if (step === shown) return bar.update(done);
    shown = step;
    bar.stop();
    bar.start(total, done, { step });
  }
  try {
    return await work(progress);
  } finally {
    bar.stop();
  }
}
