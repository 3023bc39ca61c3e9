export const BRAND_COLOR = '#C93068';

// All geometry is in a 100 by 100 view box.
const FIGURES = [
  '<g fill="none" stroke="#FFFFFF" stroke-linecap="round" stroke-linejoin="round">',
  '<path d="M28 47 L36 72 M72 47 L64 72" stroke-width="12"/>',
  '<path d="M37 73 L50 48 L63 73" stroke-width="9"/>',
  '</g>',
  '<circle cx="24" cy="30" r="8" fill="#FFFFFF"/>',
  '<circle cx="76" cy="30" r="8" fill="#FFFFFF"/>',
].join('');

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
  scale = 0.85,
}: BrandMarkOptions = {}): string {
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50)`;
  const content = `${BACKGROUNDS[background]}<g transform="${transform}">${FIGURES}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
}
