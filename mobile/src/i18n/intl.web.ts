// Browsers need no Intl polyfill.
export {};
