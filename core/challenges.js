// Goals and progress are whole hundredths of the metric's unit: of a kg, or of a pickup.
export const HUNDREDTHS = 100;

const weightOf = (items) => items.reduce((sum, item) => sum + item.centiKg, 0);

const GAINS = {
  kg_total: ({ items }) => weightOf(items),
  pickups: ({ pickups }) => pickups * HUNDREDTHS,
  material_kg: ({ items }, materialCode) =>
    weightOf(items.filter((item) => item.materialCode === materialCode)),
};

export const CHALLENGE_METRICS = Object.keys(GAINS);

// What a collection adds to a challenge. A correction's differences give a gain that may be negative.
export const challengeGain = ({ metric, materialCode }, collection) =>
  GAINS[metric](collection, materialCode);
