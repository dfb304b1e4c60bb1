import { lightColors } from './colors';

/** The sun and waves of the mark, for a 48 × 48 view box. */
export const BRAND_GLYPH_SVG = `<path d="M14.5 24a9.5 9.5 0 0 1 19 0z" fill="${lightColors.severity[2]}"/><path d="M9.5 30.5q3.6-3.2 7.25 0t7.25 0 7.25 0 7.25 0M17.5 37h13" fill="none" stroke="#FFFFFF" stroke-width="2.6" stroke-linecap="round"/>`;

export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><rect width="48" height="48" rx="12" fill="${lightColors.primary}"/>${BRAND_GLYPH_SVG}</svg>`;
