export interface Account {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

/** Methods reject with a `UserFacingError` when the provider refuses or cannot be reached. */
export interface AccountService {
  signIn(credentials: Credentials): Promise<Account>;
  createAccount(credentials: Credentials): Promise<Account>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** The uid that the provider holds a session for. Can take 60 s on a dead connection. */
  getAuthenticatedUid(): Promise<string | undefined>;
  /** Requires a recent `signIn`. */
  deleteAccount(): Promise<void>;
}
