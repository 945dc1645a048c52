// The one part of it that the app uses.
declare module 'react-dom' {
  export function flushSync(draw: () => void): void;
}
