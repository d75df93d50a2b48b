import { deleteAccount } from './commands.js';

export const account = {
  routes: [
    { route: 'DELETE /account', handle: (context, { student }) => deleteAccount(context, student) },
  ],
};
