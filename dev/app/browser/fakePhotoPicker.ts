import type { PhotoPicker } from '@/core/device/adapters';

import type { PhoneState } from '../fakes/phoneState';

const SCENE = { width: 240, height: 180, scale: 4 };

function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 0-.01z`;
}

/** Fill colours with SVG path data, from back to front. */
const LANDSCAPE_SHAPES = [
  ['#CFE8F7', 'M0 0H240V180H0z'],
  ['#A9D3AE', 'M0 78Q50 34 110 72T240 56V180H0z'],
  ['#74B583', 'M0 108Q70 78 140 104T240 96V180H0z'],
  ['#667085', 'M0 130H240V180H0z'],
  ['#F1F3F8', 'M10 164h40v3H10zM100 164h40v3h-40zM190 164h40v3h-40z'],
] as const;

const TUK_SHAPES = [
  ['#0E1747', 'M16 20Q16 6 32 6H100Q114 6 118 16L119 21H46V58H14zM80 21h4v43h16v16H80z'],
  ['#BFD0FF', 'M24 26h14v20H24zM112 21h7l15 37h-9z'],
  [
    '#D6382C',
    'M12 56H52Q58 56 59 63L61 80H108L114 60Q116 55 122 55H134Q142 62 142 76V90H18Q10 90 10 80z',
  ],
  ['#151D2E', createCirclePath(40, 93, 16) + createCirclePath(134, 93, 16)],
  [
    '#FFFFFF',
    createCirclePath(40, 93, 6.5) + createCirclePath(134, 93, 6.5) + createCirclePath(140, 68, 4),
  ],
] as const;

function fillShapes(
  context: CanvasRenderingContext2D,
  shapes: readonly (readonly [string, string])[],
): void {
  for (const [color, pathData] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }
}

/** Returns a data URI, which unlike a blob URI survives a reload in a saved form. */
function drawSamplePhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = SCENE.width * SCENE.scale;
  canvas.height = SCENE.height * SCENE.scale;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.scale(SCENE.scale, SCENE.scale);
  fillShapes(context, LANDSCAPE_SHAPES);
  context.translate(40, 44);
  fillShapes(context, TUK_SHAPES);
  return canvas.toDataURL('image/jpeg');
}

export function createFakePhotoPicker({ conditions }: PhoneState): PhotoPicker {
  return {
    async pickPhoto() {
      const status = conditions.getState().photoResult;
      return status === 'picked' ? { status, uri: drawSamplePhoto() } : { status };
    },

    getPendingPhotoUri: async () => null,

    async createFormPart(uri) {
      const response = await fetch(uri);
      return response.blob();
    },
  };
}
