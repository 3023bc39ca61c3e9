export const BRAND_COLOR = '#C93068';

// Two companions sharing a high five; their bodies form a W. Coordinates are in a 100 by 100 box.
const BODIES = '<path d="M24 54 L35 82 L50 60 L65 82 L76 54" stroke-width="12"/>';
const ARMS =
  '<path d="M24 51.5 C36 51.5 43 44 45 31 M76 51.5 C64 51.5 57 44 55 31" stroke-width="7"/>';
const SPARKS = '<path d="M50 19 V12 M41 21 L37 16 M59 21 L63 16" stroke-width="3.5"/>';
const HEADS = '<circle cx="23" cy="35.5" r="9"/><circle cx="77" cy="35.5" r="9"/>';

const STROKE = 'fill="none" stroke="#FFFFFF" stroke-linecap="round" stroke-linejoin="round"';
const FIGURES = `<g ${STROKE}>${BODIES}${ARMS}${SPARKS}</g><g fill="#FFFFFF">${HEADS}</g>`;

const BACKGROUNDS = {
  circle: `<circle cx="50" cy="50" r="50" fill="${BRAND_COLOR}"/>`,
  square: `<rect width="100" height="100" fill="${BRAND_COLOR}"/>`,
  none: '',
};

type BrandMarkOptions = {
  background?: keyof typeof BACKGROUNDS;
  /** Scales the figures about the center of the view box. */
  scale?: number;
};

/** Returns the mark as an SVG document that fills its container. */
export function createBrandMarkSvg({
  background = 'circle',
  scale = 0.8,
}: BrandMarkOptions = {}): string {
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  const content = `${BACKGROUNDS[background]}<g transform="${transform}">${FIGURES}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
}
