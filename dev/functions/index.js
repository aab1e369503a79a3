// The emulator's entry: the production handlers with local stand-ins for outside services.
export * from './profile.js';
export * from './signIn.js';
export * from './processing.js';
export * from './subscriptions.js';
export * from './recaps.js';
export * from './account.js';
