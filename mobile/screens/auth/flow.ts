import type { Flow } from '../../models/flow';
import { Code } from './Code';
import { ForgotPassword } from './ForgotPassword';
import { Invitation } from './Invitation';
import { Privacy } from './Privacy';
import { Register } from './Register';
import { ResetPassword } from './ResetPassword';
import { SignIn } from './SignIn';

export const signedOutFlow: Flow = {
  screens: {
    SignIn: { component: SignIn, path: 'sign-in' },
    Code: { component: Code, path: 'code' },
    Register: { component: Register, path: 'register' },
    ForgotPassword: { component: ForgotPassword, path: 'forgot' },
  },
};

/** Reached by a link, whether or not someone is signed in. */
export const linkedFlow: Flow = {
  screens: {
    ResetPassword: { component: ResetPassword, path: 'reset' },
    Invitation: { component: Invitation, path: 'invitation' },
    Privacy: { component: Privacy, path: 'privacy' },
  },
};
