// Sheets as RCTModalHostViewComponentView.mm shows them: gone only some time after it is asked. One that opens
// beside another never appears, and one that closes beneath another, or beneath a picker, never leaves.
const DISMISSAL_MS = 100;

export function presenterOf({ platform, hermes, fault, after }) {
  let shown = null;

  const expectNoSheet = (what) => shown && fault(`${what} was opened while a sheet was still shown`);

  function present(tag) {
    expectNoSheet('A sheet');
    shown = { tag };
    hermes.ask('dispatch', tag, 'Show');
  }

  function dismiss({ tag }) {
    shown.isLeaving = true;
    after(DISMISSAL_MS, () => {
      shown = null;
      hermes.ask('dispatch', tag, 'Dismiss');
    });
  }

  if (platform === 'ios') {
    hermes.on('modals', (tags) => {
      if (shown && !shown.isLeaving && !tags.includes(shown.tag)) dismiss(shown);
      tags.filter((tag) => tag !== shown?.tag).forEach(present);
    });
  }

  return { expectNoSheet };
}
