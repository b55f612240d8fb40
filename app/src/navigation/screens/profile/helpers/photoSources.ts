export type PhotoSource = 'camera' | 'library';

export const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];
