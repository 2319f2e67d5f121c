/** Each earring is drawn in SVG, hanging from (0, 0), about 100 units long and under 50 wide. */

export const METALS = {
  gold: ['#f3dd9b', '#c99c42', '#84601f'],
  silver: ['#e9e9e9', '#adadad', '#646464'],
  copper: ['#efbfa0', '#bd7a52', '#74422a'],
} as const;
export type Metal = keyof typeof METALS;

export const COLOURS = {
  red: '#b3262d',
  blue: '#27509b',
  teal: '#1f7f7a',
  mustard: '#d39f2a',
  plum: '#63305f',
  terracotta: '#b9603c',
  sage: '#86a085',
  ivory: '#e6dcc8',
} as const;
export type Colour = keyof typeof COLOURS;

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const wire = (path: string, width = 1.1): string =>
  `<path d="${path}" fill="none" stroke="url(#wire)" stroke-width="${width}" stroke-linecap="round"/>
   <path d="${path}" fill="none" stroke="#fff" stroke-opacity=".45" stroke-width="${width / 4}"
     transform="translate(-.15 -.15)"/>`;

const glazed = (shape: string): string =>
  `<${shape} fill="currentColor"/><${shape} fill="url(#glaze)"/>`;

const bead = (x: number, y: number, r: number): string =>
  glazed(`circle cx="${x}" cy="${y}" r="${r}"`) +
  `<circle cx="${x - r * 0.35}" cy="${y - r * 0.4}" r="${r * 0.14}" fill="#fff" opacity=".8"/>`;

const ball = (x: number, y: number, r: number): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="url(#metal)"/>`;

const HOOK =
  wire('M0 33V11C0 -3 15 -3 15 10C15 18 13 24 17 32') +
  repeat(4, (turn) => wire(`M-1.3 ${22 + turn * 1.3}l2.6 .5`, 0.9)) +
  ball(0, 29, 2) +
  wire('M0 32a2.4 2.4 0 1 0 .01 0', 0.9);

const DESIGNS = {
  drop:
    HOOK +
    '<path d="M0 36C7 52 19 66 19 81A19 19 0 0 1 -19 81C-19 66 -7 52 0 36Z" fill="url(#metal)"/>' +
    glazed('path d="M0 42C6 55 16.5 67 16.5 81A16.5 16.5 0 0 1 -16.5 81C-16.5 67 -6 55 0 42Z"') +
    '<path d="M-5 60C-9 67 -12 73 -12 80" fill="none" stroke="#fff" stroke-opacity=".55" stroke-width="1.6" stroke-linecap="round"/>',
  arch:
    HOOK +
    bead(0, 45, 8.5) +
    wire('M0 52V60') +
    glazed('path d="M-21 100V79A21 21 0 0 1 21 79V100H8V79A8 8 0 0 0 -8 79V100Z"') +
    wire('M-14.5 98V79A14.5 14.5 0 0 1 14.5 79V98', 0.8) +
    repeat(9, (i) => ball(18 * Math.cos(i * 0.39), 79 - 18 * Math.sin(i * 0.39), 0.9)),
  beads:
    HOOK +
    wire('M0 36V98') +
    bead(0, 45, 6) +
    ball(0, 53, 2.3) +
    bead(0, 63.5, 8.5) +
    ball(0, 74, 2.3) +
    bead(0, 87, 11) +
    ball(0, 99, 1.5),
  leaf:
    HOOK +
    '<path d="M0 36C24 52 22 80 0 100C-22 80 -24 52 0 36Z" fill="url(#metal)"/>' +
    `<path d="M0 39V97${repeat(6, (i) => `M${i * 0.8 - 13} ${56 + i * 5}L0 ${48 + i * 7}L${13 - i * 0.8} ${56 + i * 5}`)}"
       fill="none" stroke="#000" stroke-opacity=".35" stroke-width=".6"/>` +
    bead(0, 42, 3.5),
  fan:
    HOOK +
    wire('M0 36L-22 74H22Z') +
    glazed('path d="M-23 75H23A23 23 0 0 1 -23 75Z"') +
    repeat(7, (i) =>
      wire(`M0 75l${22 * Math.cos((i + 1) * 0.393)} ${22 * Math.sin((i + 1) * 0.393)}`, 0.6),
    ) +
    ball(0, 75, 3.5),
  hoop:
    wire('M3 27A23 23 0 1 1 -3 27l7 -2', 1.2) +
    repeat(7, (i) => bead(23 * Math.sin((i - 3) * 0.36), 50 + 23 * Math.cos((i - 3) * 0.36), 4)),
  flower:
    repeat(
      7,
      (i) =>
        `<g transform="rotate(${i * 51.4} 0 50)">${glazed('ellipse cy="38" rx="6.5" ry="10"')}</g>`,
    ) +
    repeat(6, (i) => ball(3.4 * Math.cos(i * 1.047), 50 + 3.4 * Math.sin(i * 1.047), 2)) +
    ball(0, 50, 2.2),
};
export type Design = keyof typeof DESIGNS;
export const DESIGN_NAMES = Object.keys(DESIGNS) as Design[];

export interface Pair {
  design: Design;
  colour: Colour;
  metal: Metal;
  /** The distance between the two, in the earring's units. */
  gap: number;
  /** Each one's lean, in degrees. */
  lean: [number, number];
}

/** The pair's SVG, centred on the origin. */
export function drawPair({ design, colour, metal, gap, lean }: Pair): string {
  const [light, middle, dark] = METALS[metal];
  const earring = (side: 0 | 1): string =>
    `<g transform="translate(${(side - 0.5) * gap} -50) rotate(${lean[side]} 0 50)">${DESIGNS[design]}</g>`;
  return `<defs>
      <radialGradient id="metal" cx=".35" cy=".3" r=".85">
        <stop stop-color="${light}"/><stop offset=".5" stop-color="${middle}"/><stop offset="1" stop-color="${dark}"/>
      </radialGradient>
      <linearGradient id="wire" gradientUnits="userSpaceOnUse" x1="-6" x2="8" y2="14" spreadMethod="reflect">
        <stop stop-color="${middle}"/><stop offset="1" stop-color="${dark}"/>
      </linearGradient>
      <radialGradient id="glaze" cx=".35" cy=".3" r=".85">
        <stop stop-color="#fff" stop-opacity=".35"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/>
        <stop offset=".46" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/>
      </radialGradient>
    </defs><g color="${COLOURS[colour]}">${earring(0)}${earring(1)}</g>`;
}
