export const BillsCard = () => null;
