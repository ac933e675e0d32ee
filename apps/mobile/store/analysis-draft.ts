import type { ConfirmAnalysis, UploadTarget } from '@shot-analysis/core';
import { create } from 'zustand';

/** The clip that the player chose. It outlives a restart, a trip to Shop and a lost network. */
export interface Draft {
  fileName: string;
  durationSec: number;
  sizeBytes: number;
  compressed: boolean;
  /** Where its bytes go, once the server has been told of it. */
  target: UploadTarget | null;
  /** The credit that the player agreed to spend. While it is set, the app keeps sending. */
  credit: ConfirmAnalysis | null;
  /** The confirmation went out and no answer came, so the credit may already be spent. */
  confirming: boolean;
}

export interface SendProgress {
  step: 'compressing' | 'uploading' | 'confirming';
  /** From 0 to 1. */
  share: number;
}

export type SendOutcome = { kind: 'started'; analysisId: string } | { kind: 'no_credit' | 'refused'; message: string };

interface DraftState {
  /** False until the stored draft has been read. */
  loaded: boolean;
  draft: Draft | null;
  progress: SendProgress | null;
  /** How the last attempt to send ended. */
  outcome: SendOutcome | null;
}

export const useDraft = create<DraftState>(() => ({ loaded: false, draft: null, progress: null, outcome: null }));
