export const ReceiptScan = () => null;
