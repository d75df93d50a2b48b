export const LinkedBanks = () => null;
