import { useCallback, useEffect, useState } from 'react';
import { useStorage } from './account';

/** Names that start with this hold what the member has written and not sent. */
export const DRAFT = 'draft';

/** State that this device keeps for the signed-in member. Undefined until it has been read. */
export function useRemembered<T>(name: string, initial: T): [T | undefined, (value: T) => void] {
  const storage = useStorage();
  const [value, setValue] = useState<T>();

  useEffect(() => {
    void storage
      .getItem(name)
      .then((stored) => setValue((set) => set ?? (stored ? JSON.parse(stored) : initial)));
  }, [storage, name, initial]);

  const remember = useCallback(
    (next: T) => {
      setValue(next);
      const text = JSON.stringify(next);
      const saved =
        text === JSON.stringify(initial) ? storage.removeItem(name) : storage.setItem(name, text);
      // On a full device it is still held for as long as the screen is open.
      saved.catch(() => undefined);
    },
    [storage, name, initial],
  );
  return [value, remember];
}
