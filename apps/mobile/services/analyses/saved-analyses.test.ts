import type { User } from '@shot-analysis/core';
import { File } from 'expo-file-system';
import { api } from '@/services/api';
import { eraseUserFiles, userFiles } from '@/services/media/user-files';
import { useSession } from '@/store/session';
import { filesOverCap, forgetAllBut, forgetAnalysis, mediaUri, SAVED_BYTES_CAP } from './saved-analyses';

const savedNames = async () => (await userFiles('one', 'analyses').list()).map((file) => file.name).sort();
const fetchVideo = (id: string) => mediaUri('one', id, 'video', `/analyses/${id}/video`);

beforeEach(async () => {
  jest.restoreAllMocks();
  useSession.setState({ signedIn: true, user: { id: 'one' } as User });
  await eraseUserFiles('one');
});

it('downloads a video once, and finds it again with no link', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');
  const [uri, same] = await Promise.all([fetchVideo('a'), fetchVideo('a')]);
  expect([same, await mediaUri('one', 'a', 'video', null)]).toEqual([uri, uri]);
  expect(download).toHaveBeenCalledTimes(1);
  expect(await mediaUri('two', 'a', 'video', null)).toBeNull();
});

it('plays from the server what cannot be saved', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('disk full'));
  expect(await fetchVideo('a')).toBe(api.url('/analyses/a/video'));
});

it('stays under the cap by dropping the oldest video', async () => {
  const size = jest.spyOn(Object.getPrototypeOf(File.prototype), 'size', 'get');
  size.mockReturnValue(SAVED_BYTES_CAP * 0.4);
  for (const id of ['a', 'b', 'c']) await fetchVideo(id);
  expect(await savedNames()).toEqual(['b.mp4', 'c.mp4']);
});

it('keeps results and thumbnails ahead of any video', () => {
  const files = ['a.json', 'a.jpg', 'a.mp4', 'b.mp4'].map((name, savedAt) => ({ name, savedAt, sizeBytes: 10 }));
  expect(filesOverCap(files, 30).map((file) => file.name)).toEqual(['a.mp4']);
});

it.each([
  ['a deletion', () => forgetAnalysis('one', 'late')],
  ['a sign-out', () => useSession.setState({ signedIn: false })],
])('drops a download that ends after %s', async (event, interrupt) => {
  const download = File.downloadFileAsync;
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (...call) => {
    await interrupt();
    return download(...call);
  });
  await fetchVideo(event === 'a deletion' ? 'late' : 'other');
  expect(File.downloadFileAsync).toHaveBeenCalled();
  expect(await savedNames()).toEqual([]);
});

it('drops what was deleted on another device', async () => {
  for (const id of ['a', 'b']) await fetchVideo(id);
  await forgetAllBut('one', new Set(['b']), Infinity);
  expect(await savedNames()).toEqual(['b.mp4']);
});
