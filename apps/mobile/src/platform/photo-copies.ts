import { DAY } from '@puzzle-swap/domain/core';
import { useEffect, useState } from 'react';
import { addressOfFile, listFiles, removeFile, saveFile } from './photo-store';
import { randomId } from './random-id';
import { useSession } from './session-state';

/** The name of a photo kept on this device: whose it is, and when it was picked. */
export type PhotoCopy = string;

const NAME = /^(\w+)-(\d+)-\w+\.jpg$/;

export async function keepCopy(uri: string): Promise<PhotoCopy> {
  const copy = `${useSession.getState().me?.id}-${Date.now()}-${randomId()}.jpg`;
  await saveFile(copy, uri);
  return copy;
}

async function copiesOf(memberId: string): Promise<PhotoCopy[]> {
  return (await listFiles()).filter((copy) => NAME.exec(copy)?.[1] === memberId);
}

export async function removeCopies(memberId: string): Promise<void> {
  await Promise.all((await copiesOf(memberId)).map(removeFile));
}

/** Spares the last day's copies, which a form open in another tab may hold. */
export async function sweepCopies(memberId: string, unsent: string[]): Promise<void> {
  const isOld = (copy: PhotoCopy) => Number(NAME.exec(copy)?.[2]) < Date.now() - DAY;
  const isUnused = (copy: PhotoCopy) => !unsent.some((stored) => stored.includes(copy));
  await Promise.all((await copiesOf(memberId)).filter(isOld).filter(isUnused).map(removeFile));
}

/** Where an image can load a copy from, once known. Any other address is returned as it is. */
export function useAddress(source: string | undefined): string | undefined {
  const copy = source !== undefined && NAME.test(source) ? source : undefined;
  const [found, setFound] = useState<{ copy: PhotoCopy; address?: string }>();
  useEffect(() => {
    if (copy) void addressOfFile(copy).then((address) => setFound({ copy, address }));
  }, [copy]);
  if (!copy) return source;
  return found?.copy === copy ? found.address : undefined;
}
