import { useState } from 'react';
import { frameAround } from './framing';

// Further out, a tap would no longer be an adjustment.
const WIDEST_ZOOM = 2.5;

// Follows the markers, except that a pin placed by a tap must not slide away from under the finger.
export function useFrame({ markers, radiusKm, centre, onPick }) {
  const [held, setHeld] = useState(null);
  const fitted = frameAround({ markers, radiusKm, centre });
  const subject = (pin) => JSON.stringify([pin?.lat, pin?.lng, radiusKm]);
  const isHeld = held?.subject === subject(markers[0]);
  const frame = isHeld ? held.frame : fitted;

  return {
    frame,
    pick(pin) {
      setHeld({ subject: subject(pin), frame });
      onPick(pin);
    },
    zoom(factor) {
      const reachKm = Math.max(0.03, Math.min(fitted.reachKm * WIDEST_ZOOM, frame.reachKm / factor));
      setHeld({ subject: subject(markers[0]), frame: { centre: fitted.centre, reachKm } });
    },
  };
}
