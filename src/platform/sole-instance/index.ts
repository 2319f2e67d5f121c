/** Resolves once no other copy of the app has the library open. A phone runs only one. */
export function becomeSoleInstance(_onWaiting: () => void): Promise<void> {
  return Promise.resolve();
}
