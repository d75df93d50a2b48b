/** Links a bank as a student would, through the API and the stand-in: for the demo and for tests. */

/** Goes through Link, and resolves to the body that `POST /banks` takes. */
export async function passLink({ standIns }, student, login, request) {
  const { id, url } = await student.post('/banks/link-token', request);
  standIns.plaid.linkAt(url).signIn(login);
  return { link_id: id };
}

/** `options` describe the login: `{bank, accounts, rows}`. See stand-ins/plaid/login.js. */
export async function linkBank(server, student, options) {
  const login = server.standIns.plaid.addLogin(options);
  const bank = await student.post('/banks', await passLink(server, student, login));
  return { bank, login, sync: () => student.post(`/banks/${bank.id}/sync`) };
}
