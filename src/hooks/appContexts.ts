import {type Context, createContext, useContext} from 'react';
import type {Database} from '../database/openDatabase';
import type {AppStores} from '../stores/appStores';
import type {ImportStore} from '../stores/importStore';
import type {Toast, ToastStore} from '../stores/toastStore';
import type {AppDependencies} from '../types/dependencies';

/** Everything that is opened at launch. */
export interface AppData {
  database: Database;
  stores: AppStores;
  toastStore: ToastStore;
  importStore: ImportStore;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const AppDataContext = createContext<AppData | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

function useAppData(): AppData {
  return useRequiredContext(AppDataContext, 'AppDataContext');
}

export function useDatabase(): Database {
  return useAppData().database;
}

export function useStores(): AppStores {
  return useAppData().stores;
}

export function useImportStore(): ImportStore {
  return useAppData().importStore;
}

export function useToastStore(): ToastStore {
  return useAppData().toastStore;
}

/** A toast is also announced to screen readers. */
export function useShowToast(): (toast: Toast) => void {
  return useToastStore().getState().showToast;
}
