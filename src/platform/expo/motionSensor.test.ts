import { DeviceMotion } from 'expo-sensors';

import { expoMotionSensor } from './motionSensor';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

function getReportedRolls(measurement: object): (number | null)[] {
  const rolls: (number | null)[] = [];
  expoMotionSensor.subscribeToRoll((roll) => rolls.push(roll));
  (DeviceMotion.addListener as jest.Mock).mock.lastCall[0](measurement);
  return rolls;
}

it.each([
  [5, 5],
  [-5, -5],
  [95, 5],
  [-87, 3],
  [178, -2],
])('reports a device turned %d degrees clockwise as a roll of %d', (degrees, expectedRoll) => {
  const radians = (degrees * Math.PI) / 180;
  const gravity = { x: 9.8 * Math.sin(radians), y: -9.8 * Math.cos(radians), z: -1 };

  expect(getReportedRolls({ accelerationIncludingGravity: gravity })).toEqual([
    expect.closeTo(expectedRoll),
  ]);
});

it('reports null while the device lies flat', () => {
  const gravity = { x: 0.5, y: -0.5, z: -9.8 };

  expect(getReportedRolls({ accelerationIncludingGravity: gravity })).toEqual([null]);
});

it('ignores an Android event without acceleration', () => {
  expect(getReportedRolls({ orientation: 0 })).toEqual([]);
});
