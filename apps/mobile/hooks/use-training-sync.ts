import type { User } from '@shot-analysis/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { registerAccountData } from '@/services/account-data';
import { api } from '@/services/api';
import type { ApiRequest } from '@/services/api/client';
import { signedOutError } from '@/services/api/errors';
import { tokenStore } from '@/services/api/token-store';
import { subjectOf } from '@/services/api/tokens';
import { onWriteByOtherTab } from '@/services/other-tabs';
import { OUTBOX_PREFIX } from '@/services/training/outbox';
import { openTrainingLog, type LogView } from '@/services/training/training-log';
import { userStorage } from '@/services/user-storage';
import { useUser } from '@/store/session';
import { refreshTraining, useTrainingLog } from '@/store/training-log';
import { closeTrainingSheet } from '@/store/training-sheet';
import { newId } from '@/utils/new-id';
import { deviceTimeZone } from '@/utils/time-zone';
import { countOf } from '@/utils/words';

const SOONEST_SYNC_MS = 3000;
const LATEST_SYNC_MS = 60_000;

/** Keeps the signed-in user's log open, and in step with the server. */
export function useTrainingSync(): void {
  const { authSubject } = useUser();
  useEffect(() => runLog({ authSubject }), [authSubject]);
}

function runLog(owner: Pick<User, 'authSubject'>): () => void {
  let running = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = SOONEST_SYNC_MS;

  /** A queue outlives its sign-in, and must never be sent under the next user's token. */
  async function request<Reply>(config: ApiRequest): Promise<Reply> {
    if (subjectOf(await tokenStore.load()) !== owner.authSubject || !running) throw signedOutError();
    return api.request<Reply>(config);
  }

  function syncIfActive() {
    if (onlineManager.isOnline() && focusManager.isFocused()) void refreshTraining();
  }

  /** Shows the view and plans the next sync: soon and then less often while work waits, else once a minute. */
  function onChange(view: LogView) {
    if (!running) return;
    const before = useTrainingLog.getState().view;
    useTrainingLog.setState({ view });
    const isStuck = view.pendingWrites > 0 || view.syncFailure !== null;
    if (!isStuck || view.pendingWrites !== before?.pendingWrites || view.pendingDeletions !== before.pendingDeletions)
      delayMs = SOONEST_SYNC_MS;
    clearTimeout(timer);
    const isWaiting = isStuck || view.pendingDeletions > 0;
    timer = setTimeout(
      () => {
        delayMs = Math.min(delayMs * 1.5, LATEST_SYNC_MS);
        syncIfActive();
      },
      isWaiting ? delayMs : LATEST_SYNC_MS,
    );
  }

  const storage = userStorage(owner);
  const log = openTrainingLog({ request, storage, now: () => Date.now(), newId, timeZone: deviceTimeZone, onChange });
  useTrainingLog.setState({ log });
  void log.then((opened) => onChange(opened.view())).then(refreshTraining);

  const undos = [
    onlineManager.subscribe(syncIfActive),
    focusManager.subscribe(syncIfActive),
    onWriteByOtherTab(OUTBOX_PREFIX, refreshTraining),
    registerAccountData({
      async unsynced() {
        const { pendingWrites, pendingDeletions } = (await log).view();
        const count = pendingWrites + pendingDeletions;
        return count > 0 ? countOf(count, 'training entry', 'training entries') : null;
      },
    }),
  ];

  return () => {
    running = false;
    clearTimeout(timer);
    for (const undo of undos) undo();
    closeTrainingSheet();
    useTrainingLog.setState({ log: null, view: null });
  };
}
