export const Notifier = () => null;
