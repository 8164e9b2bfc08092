export * from './battle';
export * from './edition';
export * from './entry';
export * from './result';
export * from './settings';
