export const BankNotices = () => null;
