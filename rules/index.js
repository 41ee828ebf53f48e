export * from './src/account.js';
export * from './src/elo.js';
export * from './src/events/index.js';
export * from './src/landing.js';
export * from './src/limits.js';
export * from './src/movement.js';
export * from './src/order.js';
export * from './src/wins.js';
