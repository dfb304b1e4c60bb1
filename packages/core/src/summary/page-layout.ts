/** In points of 1/72 inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const MARGIN = 36;
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };

const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

/** `regionCode` is an ISO 3166 code, or null when the device has none. */
export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? LETTER : A4;
}
