export * from './bundled';
export * from './catalogue';
export * from './preset';
export * from './preset-drift';
