import type { ListenForKeys } from './types';

/** Typing, a sheet, a slider's arrows and a control reached by keyboard keep their own keys. */
function belongsToControl({ target, key }: KeyboardEvent): boolean {
  if (document.querySelector('[aria-modal=true]')) return true;
  if (!(target instanceof HTMLElement)) return false;
  if (target.matches('input, textarea')) return true;
  if (target.role === 'slider') return key.startsWith('Arrow');
  return target === tabbedTo && (key === 'Enter' || key === ' ');
}

let tabbedTo: EventTarget | null = null;

function noteTab(event: KeyboardEvent): void {
  if (event.key === 'Tab') tabbedTo = event.target;
}

export const listenForKeys: ListenForKeys = (onKey) => {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.altKey || belongsToControl(event)) return;
    if (event.repeat && !event.key.startsWith('Arrow')) return;
    const name = [
      (event.ctrlKey || event.metaKey) && 'mod',
      event.shiftKey && 'shift',
      event.key === ' ' ? 'space' : event.key.toLowerCase(),
    ];
    if (!onKey(name.filter(Boolean).join('+'))) return;
    event.preventDefault();
    event.stopPropagation();
  };
  addEventListener('keydown', onKeyDown, options);
  addEventListener('keyup', noteTab, options);
  return () => listening.abort();
};
