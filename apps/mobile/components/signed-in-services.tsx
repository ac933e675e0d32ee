import { AccountWorker } from '@/components/account/account-worker';
import { AnalysisWorker } from '@/components/analysis/analysis-worker';
import { PurchaseWorker } from '@/components/shop/purchase-worker';
import { TrainingHost } from '@/components/training/training-host';
import { TeamWorker } from '@/components/teams/team-worker';

/** Background workers and app-wide sheets. They are mounted for as long as one user is signed in. */
export function SignedInServices() {
  return (
    <>
      <AccountWorker />
      <AnalysisWorker />
      <PurchaseWorker />
      <TrainingHost />
      <TeamWorker />
    </>
  );
}
