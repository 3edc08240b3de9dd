// Runs `work` once what has just been changed is on the screen.
export const afterFrame = (work) => void requestAnimationFrame(() => setTimeout(work));
