import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const sources = ['app', 'components', 'hooks', 'services', 'utils'].flatMap((name) => {
  const folder = path.join(__dirname, '../..', name);
  return readdirSync(folder, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8'));
});

// The first group of every match in the app's code.
export const foundInSources = (pattern) => [
  ...new Set(sources.flatMap((source) => [...source.matchAll(pattern)].map(([, found]) => found))),
];
