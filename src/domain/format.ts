const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Decimal units, as phones show them. */
export function formatBytes(bytes: number): string {
  if (bytes === 0) return '0 MB';
  const power = Math.min(UNITS.length, Math.max(1, Math.floor(Math.log10(bytes + 500) / 3)));
  const amount = bytes / 1000 ** power;
  const shown = amount < 10 && power > 1 ? amount.toFixed(1) : Math.max(1, Math.round(amount));
  return `${shown} ${UNITS[power - 1]}`;
}

const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
const TIME = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatDay(time: number): string {
  return DAY.format(time);
}

export function formatMoment(time: number): string {
  return `${DAY.format(time)}, ${TIME.format(time)}`;
}

/** "today", "yesterday" or the date. */
export function formatRecent(time: number, now = Date.now()): string {
  const midnight = (at: number): number => new Date(at).setHours(0, 0, 0, 0);
  const days = Math.round((midnight(now) - midnight(time)) / 86_400_000);
  return ['today', 'yesterday'][days] ?? formatDay(time);
}
