import { useEffect, useState } from 'react';

import { useShots } from '../../hooks/useCaptureQueue';
import { useTagNames } from '../../hooks/useTags';
import { useToday } from '../../hooks/useToday';
import { findViewShot, type CaptureSettings, type Shot } from '../../models/capture';
import type { MediaPreview } from '../../models/records';
import { filterByView, type PlannedView, type ShotPlan } from '../../models/shotPlan';
import { usePlatform } from '../../platform/PlatformContext';
import { updateSession, useSessionSettings } from '../../stores/captureSessionStore';

export interface SessionView extends Omit<PlannedView, 'settings'> {
  index: number;
  viewKey: string;
  referenceMediaId: string | null;
  shot: Shot | undefined;
}

interface PlanProgress {
  plan: ShotPlan;
  /** Separates this run's shots from those of an earlier run of the same series. */
  runId: string;
  /** The current view, or the last one when `isFinished`. */
  viewIndex: number;
  isFinished: boolean;
  /** What the user changed since the view became current. */
  overrides: Partial<CaptureSettings>;
}

export interface CaptureSession {
  settings: CaptureSettings;
  updateSettings: (changes: Partial<CaptureSettings>) => void;
  plan: ShotPlan | undefined;
  /** Empty without a plan. */
  views: SessionView[];
  /** Undefined without a plan, and after its last view. */
  currentView: SessionView | undefined;
  startPlan: (plan: ShotPlan | null) => void;
  selectView: (view: SessionView) => void;
  /** Moves on to the next view after `view` that has no shot. */
  leaveView: (view: SessionView) => void;
}

/**
 * The settings of the next shot: the sticky ones, beneath those of the current view, beneath the
 * user's changes to that view. `earlierPhotos` (oldest first) give a series its references.
 */
export function useCaptureSession(
  patientId: string,
  initialPlan: ShotPlan | null,
  earlierPhotos: MediaPreview[],
): CaptureSession {
  const { crypto } = usePlatform();
  const shots = useShots();
  const locationNames = useTagNames('location');
  const today = useToday();
  const [sessionKey] = useState(`${patientId}:${today}`);
  const stickySettings = useSessionSettings(sessionKey);
  const [progress, setProgress] = useState(() => createProgress(initialPlan));
  useEffect(() => updateSession(sessionKey), [sessionKey]);

  function createProgress(plan: ShotPlan | null): PlanProgress | null {
    return (
      plan && { plan, runId: crypto.createUuid(), viewIndex: 0, isFinished: false, overrides: {} }
    );
  }

  function updateProgress(changes: Partial<PlanProgress>): void {
    setProgress((current) => current && { ...current, ...changes });
  }

  function findFirstPhotoId(viewName: string | null): string | null {
    if (!stickySettings.tags) return null;
    const view = { locationId: stickySettings.tags.locationId, viewName };
    return filterByView(earlierPhotos, view, locationNames)[0]?.id ?? null;
  }

  const views = (progress?.plan.views ?? []).map(({ settings, ...view }, index): SessionView => {
    const viewKey = `${progress?.runId}:${index}`;
    const referenceMediaId = settings.referenceMediaId ?? findFirstPhotoId(view.viewName);
    return { ...view, index, viewKey, referenceMediaId, shot: findViewShot(shots, viewKey) };
  });
  const currentView = progress && !progress.isFinished ? views[progress.viewIndex] : undefined;
  const planSettings = progress && {
    ...progress.plan.views[progress.viewIndex]?.settings,
    referenceMediaId: currentView?.referenceMediaId ?? null,
    ...progress.overrides,
  };

  function selectView({ index }: SessionView): void {
    updateProgress({ viewIndex: index, isFinished: false, overrides: {} });
  }

  return {
    settings: { ...stickySettings, ...planSettings },
    updateSettings(changes) {
      updateSession(sessionKey, changes);
      updateProgress({ overrides: { ...progress?.overrides, ...changes } });
    },
    plan: progress?.plan,
    views,
    currentView,
    startPlan: (plan) => setProgress(createProgress(plan)),
    selectView,
    leaveView({ index }) {
      const nextView = views.find((view) => view.index > index && !view.shot);
      if (nextView) selectView(nextView);
      else
        updateProgress({
          isFinished: true,
          overrides: { ...progress?.overrides, referenceMediaId: null },
        });
    },
  };
}
