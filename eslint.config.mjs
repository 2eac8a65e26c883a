export { default } from './tooling/eslint-rules.mjs';
