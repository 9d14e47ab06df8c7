import { createContext } from 'react';
import { create } from 'zustand';

/** True while a lock covers the app. Modals and dialogs draw above it, so they hide themselves. */
export const useIsScreenLocked = create<boolean>(() => false);

/** Records user input that causes no touch event, such as typing. */
export const ActivityContext = createContext<() => void>(() => {});
