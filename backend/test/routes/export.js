export const examples = { 'GET /transactions.csv': (student) => student.buy() };
