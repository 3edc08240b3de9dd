import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from './doubleTap';

// A clear patch over the last tap takes the next one. Browser automation sees it, and waits.
const patch = document.createElement('div');
let timer;

function keepPatch() {
  clearTimeout(timer);
  timer = setTimeout(() => patch.remove(), DOUBLE_TAP_MS);
}

Object.assign(patch.style, {
  position: 'fixed',
  zIndex: 2 ** 31 - 1,
  width: `${2 * DOUBLE_TAP_REACH}px`,
  height: `${2 * DOUBLE_TAP_REACH}px`,
  margin: `-${DOUBLE_TAP_REACH}px`,
  borderRadius: '50%',
  touchAction: 'manipulation',
});
patch.addEventListener('pointerdown', keepPatch);
// Leaves the focus where the first tap put it, and selects no text.
patch.addEventListener('mousedown', (event) => event.preventDefault());
patch.addEventListener('wheel', () => patch.remove(), { passive: true });

export function admitPress({ detail: clicks, clientX, clientY }, { repeatable } = {}) {
  // A keyboard's press counts no clicks.
  if (clicks > 0 && !repeatable) {
    Object.assign(patch.style, { left: `${clientX}px`, top: `${clientY}px` });
    document.body.append(patch);
    keepPatch();
  }
  return true;
}
