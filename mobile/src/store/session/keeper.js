import NetInfo from '@react-native-community/netinfo';
import { createLifecycle } from './lifecycle.js';

/**
 * Holds the session for as long as the process lives. Android draws the app afresh in a living
 * process, and a second store for the account would save over the first. Nothing opens until a
 * screen subscribes, since a tap on the widget starts the process too.
 */
export function createSessionKeeper(services) {
  const listeners = new Set();
  const lifecycle = createLifecycle(services, show);
  let current = { status: 'opening', ...lifecycle };
  let hasStarted = false;

  function show(state) {
    current = { ...state, ...lifecycle };
    listeners.forEach((listener) => listener());
  }

  function start() {
    hasStarted = true;
    lifecycle.open();
    NetInfo.addEventListener(({ isConnected }) => isConnected && lifecycle.sendRevocations());
  }

  return {
    read: () => current,
    subscribe(listener) {
      listeners.add(listener);
      if (!hasStarted) start();
      return () => listeners.delete(listener);
    },
  };
}
