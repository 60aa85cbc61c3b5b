import { createNoise2D } from 'simplex-noise';
import { createRandom } from './random';

/** A smooth field from −1 to 1, whose largest features are about one unit wide. */
export type Noise = (x: number, y: number) => number;

/** Each further octave adds detail of half the size and `persistence` times the amplitude. */
export function createNoise(seed: string, octaveCount = 3, persistence = 0.5): Noise {
  const random = createRandom(seed);
  const octaves = Array.from({ length: octaveCount }, (_, index) => ({
    getValue: createNoise2D(() => random.getNumber()),
    frequency: 2 ** index,
    amplitude: persistence ** index,
  }));
  const totalAmplitude = octaves.reduce((sum, { amplitude }) => sum + amplitude, 0);
  return (x, y) => {
    let sum = 0;
    for (const { getValue, frequency, amplitude } of octaves)
      sum += amplitude * getValue(x * frequency, y * frequency);
    return sum / totalAmplitude;
  };
}
