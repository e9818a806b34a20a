export * from './colors';
export * from './measure';
export * from './metrics';
export * from './textScale';
export * from './textStyle';
export * from './typography';
export * from './useColors';
