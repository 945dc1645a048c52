import app from '../../app.json';

/** Not from expo-constants: in a web build, Metro's cache keeps the version that it first saw there. */
export const RELEASE = app.expo.version;
