import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { useMe } from './account';

/** State that this device keeps for the signed-in member. Undefined until it has been read. */
export function useRemembered<T>(name: string, initial: T): [T | undefined, (value: T) => void] {
  const key = `${useMe().id}/${name}`;
  const [value, setValue] = useState<T>();

  useEffect(() => {
    void AsyncStorage.getItem(key).then((stored) =>
      setValue(stored ? JSON.parse(stored) : initial),
    );
  }, [key, initial]);

  const remember = useCallback(
    (next: T) => {
      setValue(next);
      void AsyncStorage.setItem(key, JSON.stringify(next));
    },
    [key],
  );
  return [value, remember];
}
