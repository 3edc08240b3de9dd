// What a first screen of the web build may weigh, gzipped: its JavaScript by language, and everything in English.
export const MAX_KB = { english: 480, arabic: 520, withFonts: 520 };
