// Part of a name is the start of one of its endings, and an index can find starts.

// Case, accents and spacing make no difference.
export const foldName = (text) =>
  text.toUpperCase().normalize('NFD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').trim();

export function endingsOf(name) {
  const letters = [...foldName(name)];
  return letters.flatMap((letter, start) => (letter === ' ' ? [] : [letters.slice(start).join('')]));
}
