import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';

import type { MotionSensor } from '../types';

const UPDATE_INTERVAL_MILLISECONDS = 50;

/** Within this angle of lying flat, the direction of gravity in the screen's plane is noise. */
const FLAT_TOLERANCE_DEGREES = 25;

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/**
 * The axes are fixed to the device, and `gravity` points at the ground. Every interface
 * orientation is a multiple of 90 degrees, so the remainder is the roll in all of them.
 */
function computeRollDegrees(gravity: { x: number; y: number; z: number }): number | null {
  const tiltDegrees = toDegrees(Math.atan2(Math.hypot(gravity.x, gravity.y), Math.abs(gravity.z)));
  if (tiltDegrees < FLAT_TOLERANCE_DEGREES) return null;
  const deviceRollDegrees = toDegrees(Math.atan2(gravity.x, -gravity.y));
  return deviceRollDegrees - Math.round(deviceRollDegrees / 90) * 90;
}

/** A subscription needs no permission on either system. */
export const expoMotionSensor: MotionSensor = {
  subscribeToRoll(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MILLISECONDS);
    // Android omits a field until its sensor has reported.
    const subscription = DeviceMotion.addListener(
      ({ accelerationIncludingGravity }: Partial<DeviceMotionMeasurement>) => {
        if (accelerationIncludingGravity)
          listener(computeRollDegrees(accelerationIncludingGravity));
      },
    );
    return () => subscription.remove();
  },
};
