import type { Href } from 'expo-router';
import { create } from 'zustand';

/** A route to open once the screens after onboarding are mounted. */
export const usePendingRouteStore = create<{ href: Href | null }>(() => ({ href: null }));
