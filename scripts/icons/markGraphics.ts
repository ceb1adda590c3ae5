import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { BRAND_MARK } from '../../src/theme/brandMark';

/** The brand mark, centred on a square canvas. */
interface MarkGraphic {
  canvasSize: number;
  markWidth: number;
  color: string;
  backgroundColor?: string;
}

/** The mark is wide at the base, so it looks centred when raised by this part of its height. */
const OPTICAL_OFFSET = 0.08;
const PNG_COLOR_TYPE_RGB = 2;

function getPlacement({ canvasSize, markWidth }: MarkGraphic): Record<string, string> {
  const scale = markWidth / BRAND_MARK.width;
  return {
    scale: scale.toFixed(4),
    left: ((canvasSize - markWidth) / 2).toFixed(2),
    top: (canvasSize / 2 - BRAND_MARK.height * scale * (0.5 + OPTICAL_OFFSET)).toFixed(2),
  };
}

/** An Android vector drawable. The background is a disc. */
export function buildVectorDrawable(graphic: MarkGraphic): string {
  const { canvasSize, color, backgroundColor } = graphic;
  const { scale, left, top } = getPlacement(graphic);
  const radius = canvasSize / 2;
  const arc = `A${radius},${radius} 0 1 0`;
  const background = `
    <path
        android:fillColor="${backgroundColor}"
        android:pathData="M0,${radius}${arc} ${canvasSize},${radius}${arc} 0,${radius}Z" />`;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvasSize}dp"
    android:height="${canvasSize}dp"
    android:viewportWidth="${canvasSize}"
    android:viewportHeight="${canvasSize}">${backgroundColor ? background : ''}
    <group
        android:scaleX="${scale}"
        android:scaleY="${scale}"
        android:translateX="${left}"
        android:translateY="${top}">
        <path
            android:pathData="${BRAND_MARK.path}"
            android:strokeColor="${color}"
            android:strokeLineJoin="round"
            android:strokeWidth="${BRAND_MARK.strokeWidth}" />
    </group>
</vector>
`;
}

export function renderPng(graphic: MarkGraphic): Buffer {
  const { canvasSize, color, backgroundColor } = graphic;
  const { scale, left, top } = getPlacement(graphic);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${canvasSize}" height="${canvasSize}">
    <path d="${BRAND_MARK.path}" transform="translate(${left} ${top}) scale(${scale})" fill="none"
      stroke="${color}" stroke-width="${BRAND_MARK.strokeWidth}" stroke-linejoin="round" />
  </svg>`;
  const png = new Resvg(svg, { background: backgroundColor }).render().asPng();
  // The App Store rejects an icon that has an alpha channel.
  return backgroundColor
    ? PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB })
    : png;
}
