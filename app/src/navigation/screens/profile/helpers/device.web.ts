import type {PhotoSource} from './device';

// The picker's web camera loads its icons from a third party's server. A phone's browser offers
// the camera in its file picker anyway.
export const PHOTO_SOURCES: PhotoSource[] = ['library'];

export const discardCopy = (uri: string): void => URL.revokeObjectURL(uri);
