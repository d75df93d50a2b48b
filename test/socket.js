/** A phone's live connection, for tests and benchmarks. */
import { once } from 'node:events';
import { io } from 'socket.io-client';

export const openSocket = (url, token) =>
  io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });

export async function connectedSocket(url, token) {
  const socket = openSocket(url, token);
  await once(socket, 'connect');
  return socket;
}
