export const ReceiptPhoto = () => null;
