/** The minimal clinically important difference of the total, in points (Basra 2015). */
export const DLQI_MEANINGFUL_CHANGE = 4;

export interface DlqiChange {
  /** The later total minus the earlier one: negative is an improvement. */
  difference: number;
  /** `steady` when the difference is too small to be clinically meaningful. */
  trend: 'better' | 'worse' | 'steady';
}

export function compareDlqiTotals(earlierTotal: number, laterTotal: number): DlqiChange {
  const difference = laterTotal - earlierTotal;
  if (Math.abs(difference) < DLQI_MEANINGFUL_CHANGE) return { difference, trend: 'steady' };
  return { difference, trend: difference < 0 ? 'better' : 'worse' };
}
