import { Command } from 'commander';
import { resetPassword } from '../accounts/change-password.ts';
import { userNamedByOperator } from '../accounts/users.ts';
import { withServices } from './with-services.ts';

export const resetPasswordCommand = new Command('reset-password')
  .description('give an account a new password and sign out all its devices')
  .argument('<email>')
  .action((email: string) =>
    withServices(async ({ db }) => {
      const user = await userNamedByOperator(db, email);
      console.log(`New password for ${user.email}: ${await resetPassword(db, user.id)}`);
      console.log('Every device is signed out. The password can be changed in Settings.');
    }),
  );
