import { findAccountByEmail, signUp } from '../src/accounts/accounts.ts';
import type { Database } from '../src/database/database.ts';

export const TEST_LOGIN = { email: 'learner@example.com', password: 'nearside-dev' };

export async function seedTestLogin(database: Database): Promise<void> {
  if (!(await findAccountByEmail(database, TEST_LOGIN.email))) await signUp(database, TEST_LOGIN);
}
