export * from '../outcomes/outcomes.js';
export * from '../outcomes/erasure.js';
