import { useEffect, useRef, useState } from 'react';
import { useUser } from '../context/AppContext';
import { readStored, removeStored, userKey, writeStored } from '../services/storage';

// Form state that is saved on the device as it is typed, per user. Draw the form once `isReady`.
export function useDraft(name, initial) {
  const key = userKey(useUser().id, `draft:${name}`);
  const [loaded, setLoaded] = useState(null);
  const latest = useRef({});

  useEffect(() => {
    let isCurrent = true;
    readStored(key).then((changes) => {
      if (!isCurrent) return;
      latest.current = changes ?? {};
      setLoaded({ key, changes: latest.current });
    });
    return () => {
      isCurrent = false;
    };
  }, [key]);

  // Takes the fields that changed, or a function from the draft to them.
  function update(change) {
    const fields = typeof change === 'function' ? change({ ...initial, ...latest.current }) : change;
    latest.current = { ...latest.current, ...fields };
    setLoaded({ key, changes: latest.current });
    return writeStored(key, latest.current);
  }

  // Forgets the saved copy. What is on screen stays, so that a form does not flash empty as it closes.
  const discard = () => removeStored(key);

  // Sends the draft through `write(options)`. It is discarded once that is known to be made, even after a restart.
  const send = (write) => write({ draftKey: key });

  const isReady = loaded?.key === key;
  return { draft: { ...initial, ...(isReady && loaded.changes) }, update, discard, send, isReady };
}
