const LOCK = 'library';

/** Only one tab can open the database. The lock is held until this one closes. */
export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    // On a reload the old page lets go within moments, which is not worth a message.
    const notice = setTimeout(onWaiting, 500);
    const keep = (): Promise<never> => {
      clearTimeout(notice);
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks.request(LOCK, keep).catch(reject);
  });
}
