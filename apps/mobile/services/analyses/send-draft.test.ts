import type { User } from '@shot-analysis/core';
import { File } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { api, ApiError } from '@/services/api';
import { unreachableError } from '@/services/api/errors';
import { compressClip } from '@/services/media/compress-clip';
import { sendPart } from '@/services/media/send-part';
import { useDraft } from '@/store/analysis-draft';
import { temporaryFile } from '@/test-support/temporary-file';
import { draftFiles, openingDraft, readStoredDraft, replaceDraft } from './draft';
import { cancelSending, sendDraft, stopSending } from './send-draft';

jest.mock('expo-image-picker');
jest.mock('@/services/media/compress-clip', () => ({ compressClip: jest.fn() }));
jest.mock('@/services/media/send-part', () => ({ sendPart: jest.fn() }));
jest.mock('./watch-analysis', () => ({ watchAnalysis: jest.fn() }));
jest.mock('@/utils/new-id', () => ({ newId: () => String(Math.random()).slice(2) }));
jest.useFakeTimers();

const USER = { id: 'one', authSubject: 'one' } as User;
const TOKEN = { creditSource: 'token' } as const;
const refusal = (status: number, code: string) => new ApiError({ code, message: code }, status);

/** What the server has seen. `confirms` are its answers to the next confirmations; after them it agrees. */
let server: { uploads: Map<string, string>; begun: number; confirms: Error[]; deleted: string[] };

beforeEach(async () => {
  stopSending();
  useDraft.setState(useDraft.getInitialState());
  server = { uploads: new Map(), begun: 0, confirms: [], deleted: [] };
  jest
    .mocked(compressClip)
    .mockReset()
    .mockImplementation(async () => temporaryFile('small'));
  jest.mocked(sendPart).mockImplementation(async (link, { uri, end }) => {
    server.uploads.set(link, new File(uri).textSync());
    return { offset: end };
  });
  jest.spyOn(api, 'get').mockImplementation(async (link) => {
    if (!server.uploads.has(link)) throw refusal(404, 'not_found');
    return { offset: server.uploads.get(link)!.length };
  });
  jest.spyOn(api, 'post').mockImplementation(async (path): Promise<any> => {
    if (path === '/analyses') server.uploads.set(`/upload/${++server.begun}`, '');
    else if (server.confirms.length > 0) throw server.confirms.shift();
    return { id: `shot-${server.begun}`, uploadUrl: `/upload/${server.begun}` };
  });
  jest.spyOn(api, 'delete').mockImplementation(async (path): Promise<any> => server.deleted.push(path));
  await replaceDraft(USER, { uri: temporaryFile('a large original'), durationSec: 8 });
});

async function send(waitMs = 10_000) {
  void sendDraft(USER, TOKEN);
  await jest.advanceTimersByTimeAsync(waitMs);
  return useDraft.getState().outcome;
}

it('sends the compressed clip, and keeps no file afterwards', async () => {
  expect(await send()).toEqual({ kind: 'started', analysisId: 'shot-1' });
  expect([...server.uploads.values()]).toEqual(['small']);
  expect(await draftFiles(USER).list()).toEqual([]);
  expect(await readStoredDraft(USER)).toBeNull();
});

it('repeats a confirmation whose answer was lost, and meanwhile deletes nothing that may be paid for', async () => {
  server.confirms = [unreachableError(), refusal(503, 'busy')];
  expect(await send(100)).toBeNull();
  await cancelSending(USER);
  expect(await readStoredDraft(USER)).toMatchObject({ confirming: true, credit: TOKEN });

  await jest.advanceTimersByTimeAsync(10_000);
  expect(useDraft.getState().outcome).toEqual({ kind: 'started', analysisId: 'shot-1' });
  expect(server).toMatchObject({ begun: 1, deleted: [] });
});

it('stops when the credit that was shown is gone, and keeps the upload for another', async () => {
  server.confirms = [refusal(409, 'credit_gone')];
  expect(await send()).toEqual({ kind: 'refused', message: 'credit_gone' });
  expect(await readStoredDraft(USER)).toMatchObject({ credit: null, confirming: false, target: { id: 'shot-1' } });
});

it('starts again, without compressing again, when the server has swept the upload away', async () => {
  server.confirms = [refusal(402, 'no_credit')];
  expect(await send()).toMatchObject({ kind: 'no_credit' });
  server.uploads.clear();
  expect(await send()).toEqual({ kind: 'started', analysisId: 'shot-2' });
  expect(compressClip).toHaveBeenCalledTimes(1);
});

it('gives up a clip that the server cannot use', async () => {
  server.confirms = [refusal(422, 'unreadable_video')];
  expect(await send()).toEqual({ kind: 'refused', message: 'unreadable_video' });
  expect(server.deleted).toEqual(['/analyses/shot-1']);
  expect(await draftFiles(USER).list()).toEqual([]);
});

it('reports a server that keeps failing, and keeps the clip', async () => {
  server.confirms = Array.from({ length: 9 }, () => refusal(500, 'internal'));
  expect(await send()).toEqual({ kind: 'refused', message: 'internal' });
  expect(await readStoredDraft(USER)).toMatchObject({ credit: null });
});

it('keeps a clip that the camera gave while Android had closed the app', async () => {
  await replaceDraft(USER, null);
  const filmed = { canceled: false, assets: [{ uri: temporaryFile('filmed'), duration: 6000 }] };
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce(filmed as any);
  expect(await openingDraft(USER)).toBeNull();
  expect(await openingDraft(USER)).toMatchObject({ durationSec: 6, sizeBytes: 6, credit: null });
  expect(await readStoredDraft(USER)).toMatchObject({ durationSec: 6 });
});
