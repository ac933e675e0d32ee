import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { api } from '@/services/api';
import { temporaryFile } from '@/test-support/temporary-file';
import { compressClip } from './compress-clip';
import { pickClip } from './pick-clip';
import { sendPart } from './send-part';
import { discardSharedImage, shareImage } from './share-image';
import { eraseUserFiles, userFiles } from './user-files';
import { videoFrame } from './video-frame';

jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  getVideoMetaData: jest.fn(),
}));
jest.mock('@/utils/new-id', () => ({ newId: () => String(Math.random()) }));

const transfer = (signal = new AbortController().signal) => ({ signal, onProgress: jest.fn() });
afterEach(() => jest.restoreAllMocks());

describe('picking', () => {
  const picker = jest.mocked(ImagePicker);
  function offer(duration: number, more = {}) {
    const uri = temporaryFile('video');
    for (const ask of [picker.requestCameraPermissionsAsync, picker.requestMediaLibraryPermissionsAsync]) {
      ask.mockResolvedValue({ granted: true } as any);
    }
    for (const launch of [picker.launchCameraAsync, picker.launchImageLibraryAsync]) {
      launch.mockResolvedValue({ canceled: false, assets: [{ uri, duration, ...more } as any] });
    }
    return uri;
  }

  it('reads the length in milliseconds', async () => {
    const uri = offer(8000);
    expect(await pickClip('library')).toEqual({ kind: 'picked', clip: { uri, durationSec: 8 } });
  });

  it('refuses a 20 s clip and removes the copy that the picker made', async () => {
    const uri = offer(20_000);
    expect(await pickClip('library')).toEqual({ kind: 'refused', message: expect.stringContaining('3–15 seconds') });
    expect(new File(uri).exists).toBe(false);
  });

  it('refuses a file over 100 MB only where it cannot be compressed', async () => {
    offer(8000, { fileSize: 2e8 });
    expect((await pickClip('library')).kind).toBe('picked');
    offer(8000, { file: { size: 2e8 } });
    expect(await pickClip('library')).toEqual({ kind: 'refused', message: expect.stringContaining('100 MB') });
  });

  it('stops the camera at 15 s, and accepts the frames by which it overruns', async () => {
    offer(15_060);
    expect((await pickClip('camera')).kind).toBe('picked');
    expect(picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['videos'], videoMaxDuration: 15 });
  });

  it('counts a refusal of storage by an old Android as denied access, and any other failure as a bad clip', async () => {
    offer(8000);
    picker.launchCameraAsync
      .mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' })
      .mockRejectedValueOnce(new Error('no camera'));
    expect(await pickClip('camera')).toEqual({ kind: 'denied', source: 'camera' });
    expect((await pickClip('camera')).kind).toBe('refused');
  });
});

describe('compressing', () => {
  const compress = jest.mocked(Video.compress);
  const readCopy = jest.mocked(getVideoMetaData);
  const original = { uri: 'file:///large.mov', durationSec: 8 };

  it('asks for 720p and can be cancelled', async () => {
    const stop = new AbortController();
    readCopy.mockResolvedValueOnce({ duration: 8.03 } as any);
    compress.mockImplementationOnce(async (_uri, options) => {
      options?.getCancellationId?.('job');
      return 'file:///small.mp4';
    });
    expect(await compressClip(original, transfer(stop.signal))).toBe('file:///small.mp4');
    expect(compress.mock.lastCall?.[1]).toMatchObject({ maxSize: 1280 });
    stop.abort();
    expect(Video.cancelCompression).toHaveBeenCalledWith('job');
  });

  it('gives no copy when the compressor fails or hands back the original', async () => {
    compress.mockRejectedValueOnce(new Error('not linked')).mockResolvedValueOnce('file:///large.mov');
    expect(await compressClip(original, transfer())).toBeNull();
    expect(await compressClip(original, transfer())).toBeNull();
  });

  it('throws away a copy that Android calls a success but is unreadable or cut short', async () => {
    readCopy.mockRejectedValueOnce(new Error('setDataSource failed')).mockResolvedValueOnce({ duration: 2 } as any);
    for (const copy of [temporaryFile('no header'), temporaryFile('two seconds')]) {
      compress.mockResolvedValueOnce(copy);
      expect(await compressClip(original, transfer())).toBeNull();
      expect(new File(copy).exists).toBe(false);
    }
  });
});

describe('sending a part', () => {
  function serve(...replies: ([number, string] | Error)[]) {
    const sent: object[] = [];
    jest.spyOn(api, 'accessToken').mockImplementation(async (asked) => (asked?.refused ? 'fresh' : 'held'));
    jest.spyOn(File.prototype, 'upload').mockImplementation(async function (this: File, url, options) {
      sent.push({ url, method: options?.httpMethod, ...options?.headers, body: this.textSync() });
      const reply = replies.shift()!;
      if (reply instanceof Error) throw reply;
      return { status: reply[0], body: reply[1], headers: {} };
    });
    return sent;
  }
  const send = () => sendPart('/upload', { uri: temporaryFile('0123456789'), start: 4, end: 8, total: 10 }, transfer());

  it('puts just those bytes, with a fresh token if the first is refused, and leaves no copy', async () => {
    const sent = serve([401, '{}'], [200, '{"offset":8}']);
    expect(await send()).toEqual({ offset: 8 });
    expect(sent).toMatchObject([
      { Authorization: 'Bearer held' },
      {
        url: api.url('/upload'),
        method: 'PUT',
        Authorization: 'Bearer fresh',
        'Content-Range': 'bytes 4-7/10',
        body: '4567',
      },
    ]);
    expect(Paths.cache.list().filter((file) => file.name.endsWith('.part'))).toEqual([]);
  });

  it('tells a refusal from a lost network or a Wi-Fi portal', async () => {
    serve([409, '{"code":"wrong_offset","message":"Go on from 2."}'], new Error('lost'), [200, '<html>']);
    await expect(send()).rejects.toMatchObject({ code: 'wrong_offset' });
    await expect(send()).rejects.toMatchObject({ code: 'unreachable' });
    await expect(send()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('a user’s files', () => {
  it('are apart from another user’s, and erased with no copy left', async () => {
    const [mine, theirs] = [userFiles('one', 'draft'), userFiles('two', 'draft')];
    const picked = temporaryFile('video');
    expect(await mine.adopt('clip.mov', picked)).toBe(5);
    expect(new File(picked).exists).toBe(false);
    expect(await theirs.uriOf('clip.mov')).toBeNull();

    await theirs.writeText('note.json', '{}');
    await eraseUserFiles('one');
    expect(await mine.list()).toEqual([]);
    expect(await theirs.readText('note.json')).toBe('{}');
  });

  it('never hold half a download', async () => {
    const files = userFiles('one', 'analyses');
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, target) => {
      (target as File).create();
      throw new Error('cut off');
    });
    await expect(files.download('shot.mp4', api.url('/video'))).rejects.toThrow('cut off');
    expect(await files.list()).toEqual([]);
    await files.download('shot.mp4', api.url('/video'));
    expect(await files.list()).toMatchObject([{ name: 'shot.mp4' }]);
  });
});

it('takes a frame by milliseconds', async () => {
  jest.mocked(getThumbnailAsync).mockResolvedValue({ uri: 'file:///frame.jpg', width: 1, height: 1 });
  expect(await videoFrame('file:///shot.mp4', 4.5)).toBe('file:///frame.jpg');
  expect(getThumbnailAsync).toHaveBeenCalledWith('file:///shot.mp4', expect.objectContaining({ time: 4500 }));
});

it('shares a capture as a file URL, and removes it later', async () => {
  jest.mocked(captureRef).mockResolvedValue('/captures/card.png');
  await shareImage({} as any);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///captures/card.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
  expect(releaseCapture).not.toHaveBeenCalled();
  discardSharedImage();
  expect(releaseCapture).toHaveBeenCalledWith('/captures/card.png');
});
