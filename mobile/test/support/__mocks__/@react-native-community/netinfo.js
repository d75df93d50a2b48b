import { device, listen } from '../../device';

export default {
  configure() {},
  addEventListener(listener) {
    const subscription = listen('network', listener);
    listener({ isConnected: device.online });
    return () => subscription.remove();
  },
};
