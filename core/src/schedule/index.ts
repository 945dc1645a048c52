export * from './blackouts';
export * from './flat-windows';
export * from './long-breaks';
