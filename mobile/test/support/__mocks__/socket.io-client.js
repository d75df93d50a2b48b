import { listen } from '../device';

export function io() {
  const subscriptions = [];
  const socket = {
    on(event, listener) {
      subscriptions.push(listen(`socket ${event}`, listener));
      return socket;
    },
    off() {
      for (const subscription of subscriptions) subscription.remove();
      return socket;
    },
    close() {},
  };
  return socket;
}
