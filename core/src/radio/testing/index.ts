export * from './fakeAudio';
export * from './manualClock';
export * from './scriptedSocket';
