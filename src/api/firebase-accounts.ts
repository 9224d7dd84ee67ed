import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';

import { UserFacingError } from '../core/errors';
import type { AccountService } from './account-service';

const WRONG_CREDENTIALS_MESSAGE = 'Wrong email or password';
const EXPIRED_SESSION_MESSAGE = 'Sign in again to continue';

const MESSAGES_BY_CODE: Record<string, string> = {
  'auth/network-request-failed': 'Connect to sign in',
  // A project with email enumeration protection returns the first code in place of the other two.
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'Enter a valid email address',
  'auth/missing-email': 'Enter your email address',
  'auth/missing-password': 'Enter your password',
  'auth/email-already-in-use': 'This email already has an account. Sign in instead.',
  'auth/weak-password': 'Use a password of at least 6 characters',
  'auth/too-many-requests': 'Too many attempts. Try again in a few minutes.',
  'auth/user-disabled': 'This account has been disabled',
  'auth/requires-recent-login': EXPIRED_SESSION_MESSAGE,
  'auth/user-token-expired': EXPIRED_SESSION_MESSAGE,
};

function throwTranslatedError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new UserFacingError(MESSAGES_BY_CODE[error.code] ?? error.message, { cause: error });
}

export function createFirebaseAccounts(auth: Auth): AccountService {
  return {
    async signIn({ email, password }) {
      const request = signInWithEmailAndPassword(auth, email, password);
      const { user } = await request.catch(throwTranslatedError);
      return { uid: user.uid, email: user.email ?? email };
    },

    async createAccount({ email, password }) {
      const request = createUserWithEmailAndPassword(auth, email, password);
      const { user } = await request.catch(throwTranslatedError);
      return { uid: user.uid, email: user.email ?? email };
    },

    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        // The result must not reveal whether `email` has an account.
        if (error instanceof FirebaseError && error.code === 'auth/user-not-found') return;
        throwTranslatedError(error);
      }
    },

    signOut: () => signOut(auth).catch(throwTranslatedError),

    async getAuthenticatedUid() {
      await auth.authStateReady();
      return auth.currentUser?.uid;
    },

    async deleteAccount() {
      if (!auth.currentUser) throw new UserFacingError(EXPIRED_SESSION_MESSAGE);
      await deleteUser(auth.currentUser).catch(throwTranslatedError);
    },
  };
}
