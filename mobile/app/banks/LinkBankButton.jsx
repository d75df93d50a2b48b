export const LinkBankButton = () => null;
