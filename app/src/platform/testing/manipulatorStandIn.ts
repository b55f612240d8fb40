import {File, Paths} from 'expo-file-system';

import type {Size} from '@jobsite/core/map';

/** expo-image-manipulator. A saved picture's bytes are the JSON of its crop. */
export function manipulatorStandIn() {
  const pictures = {
    /** Of any file that is opened. */
    size: {width: 800, height: 400},
    saved: [] as File[],
    /** Native objects that have not been released. */
    held: 0,
  };

  function shared<Fields>(fields: Fields) {
    pictures.held += 1;
    return {...fields, release: () => void (pictures.held -= 1)};
  }

  async function save(part: Size) {
    const file = new File(Paths.cache, `picture-${pictures.saved.length}.jpg`);
    file.create();
    pictures.saved.push(file);
    return {uri: file.uri, base64: btoa(JSON.stringify(part))};
  }

  function manipulate(source: string | Size) {
    let part = typeof source === 'string' ? pictures.size : source;
    return shared({
      crop(to: Size) {
        part = to;
        return this;
      },
      renderAsync: async () => shared({...part, saveAsync: () => save(part)}),
    });
  }
  return {pictures, ImageManipulator: {manipulate}, SaveFormat: {JPEG: 'jpeg'}};
}
