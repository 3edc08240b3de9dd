const still = () => {};

export const haptics = { select: still, success: still, error: still };
