export const PaybacksCard = () => null;
