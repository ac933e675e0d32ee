import { AccountWorker } from '@/components/account/account-worker';

/** Background workers and app-wide sheets. They are mounted for as long as one user is signed in. */
export function SignedInServices() {
  return (
    <>
      <AccountWorker />
    </>
  );
}
