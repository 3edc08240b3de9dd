import { useState } from 'react';

// One sheet for all the rows of a list. The item stays after closing, so that the sheet can slide away whole.
export function useChosen() {
  const [{ item, isOpen }, setChosen] = useState({ isOpen: false });
  return {
    item,
    isOpen,
    choose: (chosen) => setChosen({ item: chosen, isOpen: true }),
    close: () => setChosen((chosen) => ({ ...chosen, isOpen: false })),
  };
}
