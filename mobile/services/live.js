/** Listens for every sign that the server may have news. */
import { io } from 'socket.io-client';
import { watchForeground, watchNetwork } from './device';

const REFUSED_RETRY_MS = 5000;

/** Returns a function that stops listening. */
export function watchForChanges({ apiUrl, token }, onChange) {
  const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let retryTimer;

  // Socket.IO gives up when the server itself says no. The sync finds out if the sign-in has ended.
  function onLost() {
    if (socket.active) return;
    onChange();
    retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_MS);
  }

  socket.on('changed', onChange).on('connect', onChange);
  socket.on('disconnect', onLost).on('connect_error', onLost);
  const stopForeground = watchForeground(onChange);
  const stopNetwork = watchNetwork(onChange);

  return () => {
    clearTimeout(retryTimer);
    socket.off().close();
    stopForeground();
    stopNetwork();
  };
}
