// Browsers need no Intl polyfill.
// oxlint-disable-next-line unicorn/require-module-specifiers
export {};
