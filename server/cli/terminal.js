// Control characters can repaint a terminal, and direction overrides can reorder a line.
const UNSAFE = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const harmless = (text) => text.replace(/[\t\r\n]+/g, ' ').replace(UNSAFE, escaped);

// The escapes are JSON's own, so it still parses to the same value.
export const harmlessJson = (value) => JSON.stringify(value, null, 2).split('\n').map(harmless).join('\n');
