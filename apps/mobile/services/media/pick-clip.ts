import { CLIP_LIMITS, clipLengthProblem, clipSizeProblem } from '@shot-analysis/core';
import * as ImagePicker from 'expo-image-picker';
import { clipDuration } from './clip-duration';
import { discardTemporary } from './user-files';

export type ClipSource = 'camera' | 'library';

export interface PickedClip {
  uri: string;
  durationSec: number;
}

export type PickOutcome =
  | { kind: 'picked'; clip: PickedClip }
  | { kind: 'cancelled' }
  | { kind: 'denied'; source: ClipSource }
  | { kind: 'refused'; message: string };

const NOT_A_VIDEO = 'This file could not be read as a video. Choose an MP4, MOV or WebM clip.';

const SOURCES = {
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: () => ImagePicker.launchCameraAsync({ mediaTypes: ['videos'], videoMaxDuration: CLIP_LIMITS.maxSec }),
    // A camera that stops itself at the limit runs a few frames over it.
    slackSec: CLIP_LIMITS.serverSlackSec / 2,
    failure: 'The camera gave no video. Film with your camera app, then choose the clip here.',
  },
  library: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    // Without the download, a clip that an iPhone has moved to iCloud cannot be picked.
    launch: () => ImagePicker.launchImageLibraryAsync({ mediaTypes: ['videos'], shouldDownloadFromNetwork: true }),
    slackSec: 0,
    failure:
      'The video could not be opened. Choose an MP4, MOV or WebM clip. One that is kept in the cloud needs a connection.',
  },
};

async function checked({ assets }: ImagePicker.ImagePickerResult, slackSec: number): Promise<PickOutcome> {
  const asset = assets?.[0];
  if (!asset) return { kind: 'cancelled' };
  const durationSec = await clipDuration(asset);
  // Only a browser gives a `file`. It cannot compress, so there the size is final already.
  const problem =
    durationSec === null ? null : (clipLengthProblem(durationSec, slackSec) ?? clipSizeProblem(asset.file?.size ?? 0));
  if (durationSec !== null && !problem) return { kind: 'picked', clip: { uri: asset.uri, durationSec } };
  discardTemporary(asset.uri);
  return { kind: 'refused', message: problem ?? NOT_A_VIDEO };
}

/** Records or chooses a clip, and checks its length before anything is sent. */
export async function pickClip(source: ClipSource): Promise<PickOutcome> {
  const { ask, launch, slackSec, failure } = SOURCES[source];
  if (!(await ask()).granted) return { kind: 'denied', source };

  return launch().then(
    (result) => checked(result, slackSec),
    // Before Android 10 the camera asks for storage too, as it opens.
    ({ code }: { code?: string }) =>
      code === 'ERR_USER_REJECTED_PERMISSIONS' ? { kind: 'denied', source } : { kind: 'refused', message: failure },
  );
}

/** Android may close the app to make room for the camera. What was filmed is then handed over at the next start. */
export async function interruptedPick(): Promise<PickOutcome> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? checked(result, SOURCES.camera.slackSec) : { kind: 'cancelled' };
}
