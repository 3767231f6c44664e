import { openSettings } from 'expo-linking';

import type { SystemSettings } from '../types';

export const expoSystemSettings: SystemSettings = { openAppSettings: () => openSettings() };
