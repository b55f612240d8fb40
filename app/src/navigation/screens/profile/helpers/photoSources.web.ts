import type {PhotoSource} from './photoSources';

// The picker's web camera loads its icons from a third party's server. A phone's browser offers
// the camera in its file picker anyway.
export const PHOTO_SOURCES: PhotoSource[] = ['library'];
