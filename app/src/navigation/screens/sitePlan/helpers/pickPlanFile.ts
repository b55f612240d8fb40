import {t} from '@lingui/core/macro';
import {getDocumentAsync} from 'expo-document-picker';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import {PLAN_LIMITS} from '@jobsite/core/protocol';

import {type PhotoSource, discardCopy} from '../../profile/helpers/device';
import {pickPicture} from '../../profile/helpers/pickPhoto';
import {readPicked} from './readPicked';

export type PlanSource = PhotoSource | 'file';

export const LIMIT_MB = PLAN_LIMITS.fileBytes / 1024 / 1024;

async function pickFile(): Promise<string | null> {
  const {assets} = await getDocumentAsync({
    type: ['application/pdf', 'image/png', 'image/jpeg', 'image/webp'],
    base64: false,
  });
  const file = assets?.[0];
  if (!file) return null;
  try {
    if ((file.size ?? 0) > PLAN_LIMITS.fileBytes) {
      throw new Error(t`That file is over ${LIMIT_MB} MB. Save the one sheet by itself.`);
    }
    return await readPicked(file);
  } finally {
    discardCopy(file.uri);
  }
}

/** A phone's own photos may be HEIC, which the server does not read. */
async function asJpeg(uri: string): Promise<string | null> {
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const saved = await upright.saveAsync({format: SaveFormat.JPEG, compress: 0.8, base64: true});
  discardCopy(saved.uri);
  return saved.base64 ?? null;
}

/** The chosen file in base64, or null when the user backs out. */
export const pickPlanFile = (source: PlanSource): Promise<string | null> =>
  source === 'file' ? pickFile() : pickPicture(source, asJpeg);
