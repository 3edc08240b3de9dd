// Weights for people without a scale, and a guard against slips of the finger. All in centiKg.

// Rough contents of a shopping bag, a bin bag and a moving box.
const PRESETS = {
  plastic_pet: { bag: 50, sack: 150, box: 100 },
  paper: { bag: 300, sack: 800, box: 1200 },
  cardboard: { bag: 100, sack: 300, box: 400 },
  glass: { bag: 400, sack: 1000, box: 1200 },
  aluminium: { bag: 30, sack: 120, box: 80 },
  ewaste: { bag: 200, sack: 500, box: 800 },
};

const FAR_RATIO = 3;
// A tenth of a weight that is this near leaves the weight itself at least five times off.
const NEAR_RATIO = 2;
const FAR_CENTI_KG = 200;
// Stands in for the estimate of a material that was added at the door.
const USUAL_CENTI_KG = 500;

// [{ container: 'bag' | 'sack' | 'box', centiKg }]
export const presetsFor = (materialCode) =>
  Object.entries(PRESETS[materialCode] ?? {}).map(([container, centiKg]) => ({ container, centiKg }));

export function isFarFromEstimate(centiKg, estimate) {
  if (!estimate) return centiKg > USUAL_CENTI_KG * FAR_RATIO;
  const [low, high] = [Math.min(centiKg, estimate), Math.max(centiKg, estimate)];
  return low > 0 && high > low * FAR_RATIO && high - low >= FAR_CENTI_KG;
}

const ratioOf = (a, b) => Math.max(a, b) / Math.min(a, b);

// The same digits with the decimal point moved, if that lands clearly nearer the estimate: 2.5 kg for 25.
export const likelyWeight = (centiKg, estimate = USUAL_CENTI_KG) =>
  [centiKg / 10, centiKg / 100, centiKg * 10].find(
    (moved) => Number.isInteger(moved) && ratioOf(moved, estimate) <= NEAR_RATIO,
  );
