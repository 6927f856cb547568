import {useStore} from 'zustand';
import type {Preferences} from '../types/settings';
import {useDependencies, useStores} from './appContexts';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const {preferences} = useStores();
  const {clock} = useDependencies();
  const currentValue = useStore(preferences, state => state.value[name]);

  function setPreference(newValue: Preferences[Name]): void {
    const {value, setValue} = preferences.getState();
    setValue({...value, [name]: newValue, updatedAt: clock.now()});
  }

  return [currentValue, setPreference];
}
