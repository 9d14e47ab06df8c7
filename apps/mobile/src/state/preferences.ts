import { useCallback, useMemo } from 'react';
import { z } from 'zod';
import type { ZodType } from 'zod';
import { useStore } from 'zustand';

import { INTERFACE_LANGUAGES } from '../i18n';
import { useAccount } from './account';
import type { PreferenceStore } from './preferenceStore';
import { useRuntime } from './runtime';

type Preference<Value> = [Value, (value: Value) => void];

function useStoredValue<Value>(
  store: PreferenceStore,
  key: string,
  schema: ZodType<Value>,
  defaultValue: Value
): Preference<Value> {
  const storedValue = useStore(store, values => values[key]);
  const result = useMemo(() => schema.safeParse(storedValue), [schema, storedValue]);
  const setValue = useCallback((value: Value) => store.setState({ [key]: value }), [store, key]);
  return [result.success ? result.data : defaultValue, setValue];
}

/** A setting of the signed-in account on this phone. Declare `schema` outside the component. */
export function usePreference<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>
): Preference<Value> {
  return useStoredValue(useAccount().preferences, key, schema, defaultValue);
}

/** A setting of the phone. It is unencrypted and outlives a sign-out. */
function useDevicePreference<Value>(
  key: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>
): Preference<Value> {
  return useStoredValue(useRuntime().devicePreferences, key, schema, defaultValue);
}

const appearanceSchema = z.enum(['system', 'light', 'dark']);
const interfaceLanguageSchema = z.enum(['system', ...INTERFACE_LANGUAGES]);

export function useAppearancePreference() {
  return useDevicePreference('appearance', appearanceSchema, 'system');
}

export function useInterfaceLanguagePreference() {
  return useDevicePreference('interfaceLanguage', interfaceLanguageSchema, 'system');
}
