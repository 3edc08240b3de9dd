export * from '../open-live.js';
