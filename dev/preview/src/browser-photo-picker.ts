import type { PhotoPicker } from '@mining-claims/app/src/platform/photo-picker';

const WIDTH = 1200;
const HEIGHT = 900;
const ROCK_HUES = [150, 28, 205, 12];

function drawGrains(context: OffscreenCanvasRenderingContext2D, hue: number): void {
  context.fillStyle = `hsl(${hue} 12% 30%)`;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < 9000; index++) {
    // Broad patches first, then finer and finer grains.
    const radius = 2 + 2400 / (index + 20);
    context.fillStyle = `hsl(${hue} 14% ${12 + 45 * Math.random()}% / 0.35)`;
    context.beginPath();
    const [x, y] = [WIDTH * Math.random(), HEIGHT * Math.random()];
    context.ellipse(x, y, radius * 1.8, radius, Math.random() - 1, 0, 2 * Math.PI);
    context.fill();
  }
}

function drawQuartzVein(context: OffscreenCanvasRenderingContext2D): void {
  const slope = Math.random() - 0.5;
  for (let index = 0; index < 5000; index++) {
    const x = WIDTH * Math.random();
    const centreY = HEIGHT / 2 + slope * (x - WIDTH / 2) + 40 * Math.sin(x / 130);
    const y = centreY + (Math.random() - 0.5) * (110 + 50 * Math.sin(x / 210));
    const isRust = Math.random() < 0.08;
    context.fillStyle = isRust
      ? 'hsl(34 70% 48% / 0.7)'
      : `hsl(40 18% ${72 + 24 * Math.random()}%)`;
    context.fillRect(x, y, 4 + 14 * Math.random(), 3 + 10 * Math.random());
  }
}

async function drawSamplePhoto(hue: number): Promise<string> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas');
  drawGrains(context, hue);
  drawQuartzVein(context);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

/** Each pick returns one drawing of a quartz vein in rock. Set `localStorage.isCameraDenied` to refuse the camera. */
export function createBrowserPhotoPicker(): PhotoPicker {
  let pickCount = 0;
  return {
    async pickPhotos(source) {
      if (source === 'camera' && localStorage.getItem('isCameraDenied'))
        return { status: 'denied' };
      const hue = ROCK_HUES[pickCount++ % ROCK_HUES.length] ?? 0;
      return { status: 'picked', uris: [await drawSamplePhoto(hue)] };
    },
    recoverPhotos: async () => [],
  };
}
