/** Browsers hold temporary copies in memory only. Their Cache Storage holds the app, not its data. */
export async function clearCaches(): Promise<void> {}
