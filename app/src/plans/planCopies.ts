import {Directory, File, Paths} from 'expo-file-system';

// Not in the cache, which the OS may empty just when there is no signal.
const folder = (): Directory => new Directory(Paths.document, 'plans');
const fileOf = (planId: string): File => new File(folder(), `${planId}.webp`);

export async function findCopy(planId: string): Promise<string | null> {
  const file = fileOf(planId);
  return file.exists ? file.uri : null;
}

export async function saveCopy(planId: string, picture: Uint8Array<ArrayBuffer>): Promise<void> {
  // Renamed once it is whole, so that half a file is never taken for the plan.
  const draft = fileOf('draft');
  draft.create({intermediates: true, overwrite: true});
  draft.write(picture);
  await draft.move(fileOf(planId), {overwrite: true});
}

export async function deleteCopiesBut(planId: string | undefined): Promise<void> {
  if (!folder().exists) return;
  for (const file of folder().list()) if (file.name !== `${planId}.webp`) file.delete();
}
