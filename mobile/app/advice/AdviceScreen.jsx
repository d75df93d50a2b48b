export const AdviceScreen = () => null;
