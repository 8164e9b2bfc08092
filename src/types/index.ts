export * from './battle';
export * from './edition';
export * from './result';
export * from './settings';
