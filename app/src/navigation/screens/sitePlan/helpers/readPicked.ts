import {File} from 'expo-file-system';

export const readPicked = ({uri}: {uri: string; file?: Blob}): Promise<string> =>
  new File(uri).base64();
