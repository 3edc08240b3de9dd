// Sheets as UIKit shows them: one at a time from each presenter, and gone only some time after it is asked.
// RCTModalHostViewComponentView.mm tries once, so a sheet that is refused never appears.
const DISMISSAL_MS = 100;

export function presenterOf({ platform, hermes, fault, after }) {
  const presented = new Map();

  function present({ tag, within }) {
    if ([...presented.keys()].some((other) => !within.includes(other))) {
      fault('A sheet was opened while another that does not hold it was still shown');
    }
    presented.set(tag, { isLeaving: false });
    hermes.ask('dispatch', tag, 'Show');
  }

  function dismiss(tag) {
    presented.get(tag).isLeaving = true;
    after(DISMISSAL_MS, () => {
      presented.delete(tag);
      hermes.ask('dispatch', tag, 'Dismiss');
    });
  }

  if (platform === 'ios') {
    hermes.on('modals', (modals) => {
      const wanted = modals.filter(({ isVisible }) => isVisible);
      for (const [tag, { isLeaving }] of presented) {
        if (!isLeaving && !wanted.some((modal) => modal.tag === tag)) dismiss(tag);
      }
      wanted.filter(({ tag }) => !presented.has(tag)).forEach(present);
    });
  }

  return {
    expectStill(what) {
      if ([...presented.values()].some(({ isLeaving }) => isLeaving))
        fault(`${what} was opened over a closing sheet`);
    },
  };
}
