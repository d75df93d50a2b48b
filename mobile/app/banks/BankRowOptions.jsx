export const BankRowOptions = () => null;
