import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Text } from '../../components/text/Text';
import { findBuiltInView } from '../../models/builtInSeries';
import { formatCount } from '../../models/text';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import type { CaptureSession } from './useCaptureSession';

function describeProgress({ views, currentView }: CaptureSession): {
  title: string;
  hint?: string;
} {
  if (currentView?.shot) {
    return {
      title: `Retake ${currentView.label}`,
      hint: 'The photo that it replaces goes to Trash.',
    };
  }
  if (currentView) {
    return {
      title: `${currentView.label} · ${currentView.index + 1} of ${views.length}`,
      hint: findBuiltInView(currentView.viewName ?? '')?.hint,
    };
  }
  const missingCount = views.filter((view) => !view.shot).length;
  return missingCount === 0
    ? { title: 'All views taken', hint: 'Tap Done, or tap a view to retake it.' }
    : {
        title: `${formatCount(missingCount, 'view')} not taken`,
        hint: 'Tap a view to take it, or tap Done.',
      };
}

export function ViewHint({ session }: { session: CaptureSession }): ReactElement {
  const { currentView } = session;
  const { title, hint } = describeProgress(session);
  return (
    <View
      className={clsx(
        'min-h-[46px] max-w-full flex-row items-center rounded-sheet border border-glass-border bg-glass pl-4',
        !currentView && 'pr-4',
      )}
    >
      <View accessible aria-live="polite" className="shrink py-1">
        <Text variant="footnote" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {hint}
          </Text>
        )}
      </View>
      {currentView && (
        <Touchable
          onPress={() => session.leaveView(currentView)}
          className="min-h-11 justify-center px-4"
        >
          <Text
            variant="subhead"
            weight="semibold"
            tone="active"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {currentView.shot ? 'Keep' : 'Skip'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
