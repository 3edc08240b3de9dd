// Half a second between two taps, plus the time that the second finger rests on the glass.
export const DOUBLE_TAP_MS = 600;
// How far a finger strays between them: less than a control's size, so that its neighbour stays free.
export const DOUBLE_TAP_REACH = 32;
