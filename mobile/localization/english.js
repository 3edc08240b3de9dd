// Gives the web build's file its name.
export { default } from './en';
