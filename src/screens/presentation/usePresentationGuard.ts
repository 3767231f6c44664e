import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { endPresentation, startPresentation } from '../../services/comparisons/presentation';
import { usePresentationStore } from '../../stores/presentationStore';
import { dismissToast, useToastStore } from '../../stores/toastStore';

interface PresentationGuard {
  /** True once a relaunch would ask for authentication. Nothing is shown before that. */
  isStarted: boolean;
  error: Error | null;
  retryStart: () => void;
}

/** Keeps the patient on this screen: every way of leaving it requires authentication. */
export function usePresentationGuard(): PresentationGuard {
  const context = useServices();
  const navigation = useNavigation();
  const {
    mutate: start,
    isSuccess,
    error,
  } = useMutation({ mutationFn: () => startPresentation(context) });
  const end = useAction('Could not end the presentation', endPresentation);

  useEffect(() => start(), [start]);

  useEffect(() => {
    usePresentationStore.setState({ isPresenting: true });
    return () => usePresentationStore.setState({ isPresenting: false });
  }, []);

  // A toast can name another record, and its action can open one.
  useEffect(() => {
    dismissToast();
    return useToastStore.subscribe(({ toast }) => toast && dismissToast());
  }, []);

  usePreventRemove(true, async ({ data }) => {
    const outcome = await end.run();
    if (outcome.isSuccess && outcome.result) navigation.dispatch(data.action);
  });

  return { isStarted: isSuccess, error, retryStart: () => start() };
}
