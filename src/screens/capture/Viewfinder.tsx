import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { GuideOverlay } from '../../components/guides/GuideOverlay';
import { Photo } from '../../components/media/Photo';
import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import type { OutlineName } from '../../models/builtInSeries';
import { getCameraFrameSize, type CaptureSettings } from '../../models/capture';
import { fitSize, getDisplayedSize } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import { useLayout } from '../../theme/useLayout';

interface ViewfinderProps {
  settings: CaptureSettings;
  outline: OutlineName | undefined;
  reference: MediaItem | null;
  ghostOpacity: SharedValue<number>;
  blinkOpacity: SharedValue<number>;
  preview: ReactNode;
  /** Floats over the top of the frame. */
  header: ReactNode;
  /** Floats over the bottom of the frame. */
  footer: ReactNode;
}

/** The largest camera frame that fits, with the ghost and the guide in the same rectangle. */
export function Viewfinder({
  settings,
  outline,
  reference,
  ghostOpacity,
  blinkOpacity,
  preview,
  header,
  footer,
}: ViewfinderProps): ReactElement {
  const { isLandscape, isTablet } = useLayout();
  const [bounds, handleLayout] = useMeasuredSize();
  const frameSize = bounds && fitSize(getCameraFrameSize(isLandscape), bounds);
  const ghostStyle = useAnimatedStyle(() => ({ opacity: ghostOpacity.get() }));
  const blinkStyle = useAnimatedStyle(() => ({ opacity: blinkOpacity.get() }));

  return (
    <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
      {frameSize && (
        <>
          <View
            testID="camera-frame"
            className={clsx('absolute z-0 overflow-hidden bg-card', isTablet && 'rounded-input')}
            style={frameSize}
          >
            {preview}
            {/* Files are never mirrored but the front preview is, so what overlays it must be too. */}
            <View style={[styles.layer, settings.cameraFacing === 'front' && styles.mirrored]}>
              {reference && (
                <Animated.View testID="ghost" style={[styles.layer, ghostStyle]}>
                  <Photo item={reference} size={fitSize(getDisplayedSize(reference), frameSize)} />
                </Animated.View>
              )}
              <GuideOverlay guide={settings.guide} outline={outline} {...frameSize} />
            </View>
            <Animated.View style={[styles.layer, styles.blink, blinkStyle]} />
          </View>
          <View
            className={clsx(
              'absolute w-full justify-between px-3',
              isTablet ? 'py-4' : 'pb-3 pt-1',
            )}
            style={{ height: frameSize.height }}
          >
            <View className="items-center gap-1.5">{header}</View>
            <View className="items-center gap-1.5">{footer}</View>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  blink: { backgroundColor: 'black' },
});
