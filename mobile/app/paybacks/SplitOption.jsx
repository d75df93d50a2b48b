export const SplitOption = () => null;
