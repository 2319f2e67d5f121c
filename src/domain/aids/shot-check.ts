import { visibleBlur } from './best-frame';
import { checkFraming } from './check-framing';
import { checkLight } from './check-light';
import type { Finding } from './finding';
import type { Shot, Standard } from './shot';

/** Edge widths in a listing's pixels: blurry whatever the reference, and never blurry. */
const BLUR = { always: 1.6, never: 1.2, overReference: 1.45 };
/** Shares of the product. Polished metal always has a few white glints. */
const BLOWN = { least: 0.04, overReference: 2 };

function isBlurry(shot: Shot, reference: Shot | null): boolean {
  const blur = visibleBlur(shot);
  if (blur === null) return false;
  const usual = reference && visibleBlur(reference);
  return blur > (usual ? Math.max(BLUR.never, usual * BLUR.overReference) : BLUR.always);
}

function isBlown({ measures }: Shot, reference: Shot | null): boolean {
  return measures.blown > BLOWN.least + BLOWN.overReference * (reference?.measures.blown ?? 0);
}

const BLURRY: Finding = {
  kind: 'blur',
  area: 'framing',
  short: 'Blurry',
  text: 'Blurry: retake',
  fix: null,
};
const BURNT: Finding = {
  kind: 'blown',
  area: 'lighting',
  short: 'Glare',
  text: 'Highlights on the metal are blown: soften the light or lower the exposure',
  fix: null,
};

/** What is wrong with a shot as edited, gravest first. A good shot has no findings. */
export function checkShot(shot: Shot, standard: Standard): Finding[] {
  const { reference } = standard;
  return [
    ...(isBlurry(shot, reference) ? [BLURRY] : []),
    ...(isBlown(shot, reference) ? [BURNT] : []),
    ...(reference ? checkLight(shot, reference, 'the reference') : []),
    ...checkFraming(shot, standard),
  ];
}
