import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg, t} from '@lingui/core/macro';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  type CameraType,
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import {type PhotoSource, discardCopy} from './device';

const SIDE_PX = 512;

const FAULTS: Record<ErrorCode, MessageDescriptor> = {
  camera_unavailable: msg`This device has no camera. Choose a photo instead.`,
  permission: msg`Allow the camera and photos for this app in Settings.`,
  others: msg`The photo could not be opened. Try another.`,
};

/** The middle square of a picture, as a small JPEG in base64. */
async function shrink(uri: string): Promise<string | null> {
  // Rendering first gives the size after the camera's rotation is applied.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const {width, height} = upright;
  const side = Math.min(width, height);
  const square = await ImageManipulator.manipulate(upright)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({width: Math.min(side, SIDE_PX)})
    .renderAsync();
  const saved = await square.saveAsync({format: SaveFormat.JPEG, compress: 0.8, base64: true});
  discardCopy(saved.uri);
  return saved.base64 ?? null;
}

/** Resolves to null when the user backs out. */
export async function pickPicture(
  source: PhotoSource,
  encode: (uri: string) => Promise<string | null>,
  cameraType: CameraType = 'back',
): Promise<string | null> {
  const {assets, errorCode} = await (source === 'camera'
    ? launchCamera({mediaType: 'photo', cameraType})
    : launchImageLibrary({mediaType: 'photo', selectionLimit: 1}));
  if (errorCode) throw new Error(i18n._(FAULTS[errorCode]));
  const uri = assets?.[0]?.uri;
  if (!uri) return null;
  return encode(uri)
    .catch(() => {
      throw new Error(t`That file is not a picture that this app can read. Try a JPEG or PNG.`);
    })
    .finally(() => discardCopy(uri));
}

export const pickPhoto = (source: PhotoSource): Promise<string | null> =>
  pickPicture(source, shrink, 'front');
