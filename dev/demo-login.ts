import type { Credentials } from '../src/api/account-service';

export const DEMO_LOGIN: Credentials = { email: 'demo@example.com', password: 'topspin' };
