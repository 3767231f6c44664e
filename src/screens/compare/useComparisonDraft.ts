import { useState } from 'react';

import {
  readControlValues,
  useComparisonControls,
  type ComparisonControls,
  type ControlValues,
} from '../../components/comparison/useComparisonControls';
import { useSaveComparison } from '../../hooks/useComparisons';
import { swapAlignment } from '../../models/alignment';
import {
  NO_ALIGNMENT,
  SAME_PHOTO_MESSAGE,
  type Alignment,
  type ComparisonView,
  type PairIds,
  type Side,
} from '../../models/comparison';
import { FULL_VIEWPORT } from '../../models/viewport';
import { showToast } from '../../stores/toastStore';

type DraftView = Omit<ComparisonView, keyof ControlValues>;

interface DraftState {
  view: DraftView;
  /** The saved comparison of these two photos that Save updates. */
  savedId: string | undefined;
  hasUnsavedPoints: boolean;
}

interface ComparisonDraft extends DraftState {
  controls: ComparisonControls;
  /** Returns all that is on screen now. */
  readView: () => ComparisonView;
  changeView: (changes: Partial<Pick<DraftView, 'mode' | 'showsAnnotations'>>) => void;
  /** Ignored when the photos on screen are no longer `ids`. */
  applyAlignment: (ids: PairIds, alignment: Alignment, isManual: boolean) => void;
  /** Returns false when the photo is refused. */
  selectPhoto: (side: Side, mediaId: string) => boolean;
  swapPhotos: () => void;
  saveDraft: () => Promise<void>;
}

function isSamePair(left: PairIds, right: PairIds): boolean {
  return left.mediaAId === right.mediaAId && left.mediaBId === right.mediaBId;
}

/** The comparison that is being edited. */
export function useComparisonDraft(
  initialView: ComparisonView,
  comparisonId: string | undefined,
): ComparisonDraft {
  const controls = useComparisonControls(initialView);
  const saveComparison = useSaveComparison();
  const [state, setState] = useState<DraftState>({
    view: initialView,
    savedId: comparisonId,
    hasUnsavedPoints: false,
  });
  const { view } = state;

  function readView(): ComparisonView {
    return { ...view, ...readControlValues(controls) };
  }

  function applyAlignment(ids: PairIds, alignment: Alignment, isManual: boolean): void {
    setState((current) =>
      isSamePair(current.view, ids)
        ? { ...current, view: { ...current.view, ...alignment }, hasUnsavedPoints: isManual }
        : current,
    );
  }

  function selectPhoto(side: Side, mediaId: string): boolean {
    const ids = { ...view, [side === 'a' ? 'mediaAId' : 'mediaBId']: mediaId };
    if (ids.mediaAId === ids.mediaBId) {
      showToast({ message: SAME_PHOTO_MESSAGE, kind: 'error' });
      return false;
    }
    if (isSamePair(ids, view)) return true;
    controls.viewport.set(FULL_VIEWPORT);
    setState({ view: { ...ids, ...NO_ALIGNMENT }, savedId: undefined, hasUnsavedPoints: false });
    return true;
  }

  function swapPhotos(): void {
    setState({
      ...state,
      view: { ...view, ...swapAlignment(view), mediaAId: view.mediaBId, mediaBId: view.mediaAId },
    });
  }

  async function saveDraft(): Promise<void> {
    const outcome = await saveComparison.run(readView(), state.savedId);
    if (!outcome.isSuccess) return;
    setState((current) =>
      isSamePair(current.view, view)
        ? { ...current, savedId: outcome.result, hasUnsavedPoints: false }
        : current,
    );
    showToast({
      message: state.savedId ? 'Comparison updated' : 'Comparison saved',
      kind: 'success',
    });
  }

  return {
    ...state,
    controls,
    readView,
    changeView: (changes) => setState({ ...state, view: { ...view, ...changes } }),
    applyAlignment,
    selectPhoto,
    swapPhotos,
    saveDraft,
  };
}
