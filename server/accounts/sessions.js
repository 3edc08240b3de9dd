export * from '../sessions/sessions.js';
