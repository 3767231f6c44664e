import type { Plane } from './plane';

/** Applies the kernel [1 2 1] / 4 to `lineCount` lines, repeating the pixels at their ends. */
function blurLines(
  input: Int16Array,
  lineCount: number,
  lineStride: number,
  pixelStride: number,
): Int16Array {
  const output = new Int16Array(input.length);
  const lastOffset = (input.length / lineCount - 1) * pixelStride;
  for (let line = 0; line < lineCount; line++) {
    let index = line * lineStride;
    let current = input[index]!;
    let previousSum = current + current;
    for (const end = index + lastOffset; index < end; index += pixelStride) {
      const next = input[index + pixelStride]!;
      const sum = current + next;
      output[index] = (previousSum + sum) >> 2;
      previousSum = sum;
      current = next;
    }
    output[index] = (previousSum + current + current) >> 2;
  }
  return output;
}

export function blurPlane(plane: Plane): Plane {
  const { width, height, values } = plane;
  return { ...plane, values: blurLines(blurLines(values, height, width, 1), width, 1, width) };
}

/** Distance in pixels of the Laplacian's taps. On a blurred plane it passes periods of 4 to 10 pixels. */
const TAP_DISTANCE = 2;

/** Returns the Laplacian, whose sign does not depend on exposure or smooth lighting. The border is 0. */
export function computeLaplacian(plane: Plane): Plane {
  const { width, height, values: input } = plane;
  const values = new Int16Array(input.length);
  const across = TAP_DISTANCE;
  const down = TAP_DISTANCE * width;
  for (let row = across; row < height - across; row++) {
    const end = (row + 1) * width - across;
    for (let index = row * width + across; index < end; index++) {
      values[index] =
        4 * input[index]! -
        input[index - across]! -
        input[index + across]! -
        input[index - down]! -
        input[index + down]!;
    }
  }
  return { ...plane, values };
}
