export const BillReminders = () => null;
