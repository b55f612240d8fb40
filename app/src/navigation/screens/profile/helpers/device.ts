import {File} from 'expo-file-system';

export type PhotoSource = 'camera' | 'library';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

/** The picker and the shrinker each leave a copy of the photo, which would outlast sign-out. */
export function discardCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The OS clears what the app cannot.
  }
}
