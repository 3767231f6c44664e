import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredSize } from '../../../components/media/useMeasuredSize';
import { Text } from '../../../components/text/Text';
import { clampValue } from '../../../models/geometry';
import { SECTION_TITLES, type PatientSection } from '../../../models/patientList';
import { playHaptic } from '../../../theme/haptics';

const MAX_LETTER_HEIGHT = 16;
const MIN_LETTER_HEIGHT = 11;
const LETTER_COUNT = SECTION_TITLES.length;

/** Steps for each accessibility action and keyboard key. */
const STEP_COUNTS: Record<string, number> = {
  increment: 1,
  ArrowDown: 1,
  decrement: -1,
  ArrowUp: -1,
};

interface AlphabetIndexProps {
  sections: PatientSection[];
  onJump: (sectionTitle: string) => void;
}

/** A letter without patients leads to the next section that has some. */
export function AlphabetIndex({ sections, onJump }: AlphabetIndexProps): ReactElement {
  const [area, handleLayout] = useMeasuredSize();
  const [position, setPosition] = useState(0);
  const touchedLetterIndex = useSharedValue(-1);
  const letterHeight = Math.min((area?.height ?? Infinity) / LETTER_COUNT, MAX_LETTER_HEIGHT);
  const letterStride = Math.ceil(MIN_LETTER_HEIGHT / Math.max(letterHeight, 1));
  const titles = sections.map((section) => SECTION_TITLES[section.sectionIndex]);

  function jumpToPosition(nextPosition: number): void {
    const title = titles[nextPosition];
    if (!title) return;
    playHaptic('selection');
    setPosition(nextPosition);
    onJump(title);
  }

  function jumpToLetter(letterIndex: number): void {
    const nextPosition = sections.findIndex((section) => section.sectionIndex >= letterIndex);
    jumpToPosition(nextPosition === -1 ? sections.length - 1 : nextPosition);
  }

  function applyCommand(command: string): void {
    const stepCount = STEP_COUNTS[command];
    if (stepCount) jumpToPosition(position + stepCount);
  }

  function trackTouch({ y }: { y: number }): void {
    'worklet';
    const letterIndex = clampValue(Math.floor(y / letterHeight), 0, LETTER_COUNT - 1);
    if (letterIndex === touchedLetterIndex.get()) return;
    touchedLetterIndex.set(letterIndex);
    scheduleOnRN(jumpToLetter, letterIndex);
  }

  const scrub = Gesture.Pan()
    .minDistance(0)
    .onBegin(trackTouch)
    .onUpdate(trackTouch)
    .onFinalize(() => touchedLetterIndex.set(-1));

  return (
    <View onLayout={handleLayout} className="absolute bottom-6 right-0 top-2 w-6 justify-center">
      <GestureDetector gesture={scrub}>
        <View
          accessible
          accessibilityRole="adjustable"
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          collapsable={false}
          tabIndex={0}
          aria-label="Section index"
          aria-valuemin={0}
          aria-valuemax={sections.length - 1}
          aria-valuenow={position}
          aria-valuetext={titles[position]}
          onAccessibilityAction={(event) => applyCommand(event.nativeEvent.actionName)}
          onKeyDownCapture={(event) => applyCommand(event.nativeEvent.key)}
        >
          {SECTION_TITLES.filter((_, index) => index % letterStride === 0).map((title) => (
            <Text
              key={title}
              tone="action"
              weight="semibold"
              allowFontScaling={false}
              className="select-none text-center"
              style={{ fontSize: 11, lineHeight: letterHeight * letterStride }}
            >
              {title}
            </Text>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}
