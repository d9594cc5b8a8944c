import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ACCOUNT_SCOPE } from '../../services/cache/queryKeys';
import type { StateStore } from '../../services/storage/stateStore';
import { useSite } from '../sites/useSite';
import { useAccount } from './useAccount';
import { useAppServices } from './useAppServices';

type StoredState<Value> = [
  value: Value,
  saveValue: (value: Value) => Promise<void>,
  /** The latest value, for asynchronous code that outlives its render. */
  getValue: () => Value,
  /** For a value that must be stored before it is shown. */
  commitValue: (getNextValue: (value: Value) => Value) => Promise<void>,
];

function useStoredState<Value>(
  store: StateStore,
  key: string,
  defaultValue: Value,
): StoredState<Value> {
  const storedValue = useStore(store, state => state.values[key]) as
    Value | undefined;
  const saveValue = useCallback(
    (value: Value) => store.getState().saveValue(key, value),
    [store, key],
  );
  const getValue = () =>
    (store.getState().values[key] as Value | undefined) ?? defaultValue;
  const commitValue = (getNextValue: (value: Value) => Value) =>
    store.getState().commitValue(key, () => getNextValue(getValue()));
  return [storedValue ?? defaultValue, saveValue, getValue, commitValue];
}

/** A value that belongs to the phone, whoever is signed in. */
export function useDeviceState<Value>(
  name: string,
  defaultValue: Value,
): StoredState<Value> {
  return useStoredState(useAppServices().deviceState, name, defaultValue);
}

export function useAccountState<Value>(
  name: string,
  defaultValue: Value,
): StoredState<Value> {
  return useStoredState(
    useAccount().state,
    `${ACCOUNT_SCOPE}/${name}`,
    defaultValue,
  );
}

/** A value of this user on the open site. It is removed when their access to the site ends. */
export function useSiteState<Value>(
  name: string,
  defaultValue: Value,
): StoredState<Value> {
  return useStoredState(
    useAccount().state,
    `${useSite().id}/${name}`,
    defaultValue,
  );
}
