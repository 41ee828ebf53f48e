/** A rating change as "+16" or "−16". */
export function formatEloChange(change) {
  return `${change < 0 ? '−' : '+'}${Math.round(Math.abs(change))}`;
}
