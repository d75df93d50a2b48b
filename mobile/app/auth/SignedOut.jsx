/** The pages before signing in. The typed e-mail address follows the student between them. */
import { useState } from 'react';
import { useSession } from '../../stores/session';
import { ForgotPassword, ResetPassword } from './ForgotPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';
import { Welcome } from './Welcome';

const PAGES = { Welcome, SignUp, SignIn, ForgotPassword, ResetPassword };

export function SignedOut() {
  const ended = useSession((session) => session.ended);
  const [chosen, setChosen] = useState();
  const { page, email = '' } = chosen ?? {
    page: ended ? 'SignIn' : 'Welcome',
    email: ended?.email,
  };
  const Page = PAGES[page];
  return <Page email={email} go={(page, email) => setChosen({ page, email })} />;
}
