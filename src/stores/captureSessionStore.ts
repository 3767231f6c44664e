import { create } from 'zustand';

import type { CaptureSettings } from '../models/capture';

interface CaptureSession {
  /** Names the patient and the day that the tags and the reference belong to. */
  sessionKey: string | null;
  settings: CaptureSettings;
}

const useCaptureSessionStore = create<CaptureSession>(() => ({
  sessionKey: null,
  settings: {
    tags: null,
    referenceMediaId: null,
    guide: 'none',
    cameraFacing: 'back',
    flashMode: 'off',
  },
}));

/** The guide, the camera and the flash carry over to another session; nothing of a patient does. */
function getSessionSettings(session: CaptureSession, sessionKey: string): CaptureSettings {
  if (session.sessionKey === sessionKey) return session.settings;
  return { ...session.settings, tags: null, referenceMediaId: null };
}

export function useSessionSettings(sessionKey: string): CaptureSettings {
  return getSessionSettings(useCaptureSessionStore(), sessionKey);
}

/** Makes `sessionKey` the current session, which ends any other, and applies `changes` to it. */
export function updateSession(sessionKey: string, changes: Partial<CaptureSettings> = {}): void {
  useCaptureSessionStore.setState((session) => ({
    sessionKey,
    settings: { ...getSessionSettings(session, sessionKey), ...changes },
  }));
}
