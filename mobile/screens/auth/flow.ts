import type { Flow } from '../../models/flow';
import { SignIn } from './SignIn';

export const signedOutFlow: Flow = {
  screens: { SignIn: { component: SignIn, path: 'sign-in' } },
};

/** Reached by a link, whether or not someone is signed in. */
export const linkedFlow: Flow = { screens: {} };
