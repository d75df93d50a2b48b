export const KeepOutOption = () => null;
