export * from './administration';
export * from './case';
export * from './common';
export * from './decisions';
export * from './reports';
