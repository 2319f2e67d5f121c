import { contains, WHOLE } from '../geometry';
import { autoFrame, placementOf, wantedPlacement } from './auto-frame';
import type { Finding } from './finding';
import { isUnsure, subjectInPicture, type Shot, type Standard } from './shot';

/** The least difference worth a word: a ratio of sizes, and a share of the picture. */
const NOTICED = { size: 1.12, position: 0.06, cut: 0.012 };

function differences(shot: Shot, standard: Standard): Omit<Finding, 'fix'>[] {
  const box = subjectInPicture(shot);
  if (!box) return [];
  if (!contains(WHOLE, box, NOTICED.cut)) {
    return [{ kind: 'cut', area: 'framing', short: 'Cut off', text: 'The crop cuts the product' }];
  }
  const wanted = standard.reference || standard.guide ? wantedPlacement(standard) : null;
  if (!wanted) return [];

  const findings: Omit<Finding, 'fix'>[] = [];
  const { centre, fill } = placementOf(box);
  const ratio = fill / wanted.fill;
  if (Math.max(ratio, 1 / ratio) >= NOTICED.size) {
    const percent = 5 * Math.round(20 * Math.abs(ratio - 1));
    const [short, advice] =
      ratio < 1 ? ['Small', 'smaller: move closer'] : ['Large', 'larger: move back'];
    findings.push({
      kind: 'size',
      area: 'framing',
      short,
      text: `Product is ${percent}% ${advice}`,
    });
  }
  const [x, y] = [centre.x - wanted.centre.x, centre.y - wanted.centre.y];
  const moves = [
    ...(Math.abs(y) >= NOTICED.position ? [y > 0 ? 'up' : 'down'] : []),
    ...(Math.abs(x) >= NOTICED.position ? [x > 0 ? 'left' : 'right'] : []),
  ];
  if (moves.length > 0) {
    const text = `Product is out of place: move it ${moves.join(' and ')}`;
    findings.push({ kind: 'position', area: 'placement', short: 'Off place', text });
  }
  return findings;
}

/** How the product's size and place differ. Auto-frame is offered only where it would mend them. */
export function checkFraming(shot: Shot, standard: Standard): Finding[] {
  const found = differences(shot, standard);
  if (found.length === 0) return [];
  const framing = autoFrame(shot, standard);
  const left = isUnsure(framing)
    ? found
    : differences({ ...shot, edit: { ...shot.edit, crop: framing.crop } }, standard);
  return found.map((finding) => ({
    ...finding,
    fix: left.some(({ kind }) => kind === finding.kind) ? null : 'frame',
  }));
}
