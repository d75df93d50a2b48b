export const KeepOutOffer = () => null;
