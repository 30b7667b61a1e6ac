export * from './app';
export * from './device';
export * from './fakeServer';
export * from './samples';
