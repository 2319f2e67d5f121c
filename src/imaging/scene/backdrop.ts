import { chain, clamp, type Size } from '@/domain/geometry';
import { seededRandom } from '@/domain/look-effects';
import { newPixels, perChannel, type Box, type Pixels, type Rgb } from '@/domain/pixels';
import { pictureToSource, type RenderPlan } from '@/domain/render-plan';
import { mean } from '@/domain/statistics';
import { sourceToPlate, type Plate } from './plate';

/**
 * What lies beyond the photo: its edge's light carried outwards, with its own texture on top. Over
 * `feather` pixels the photo's mirror image fades into that, so there is no seam.
 */
export interface Backdrop {
  /** Stretched over the whole picture. */
  light: Pixels;
  /** Repeated pixel for pixel, and added less its middle level of 128. */
  texture: Pixels;
  feather: number;
}

const CELLS_ALONG_LONG_EDGE = 80;
/** A cell's colour is the mean of this many points each way. */
const POINTS = 6;
/** Whatever touches the edge and is narrower than this many cells is left behind. */
const WIDEST_WINDOW = 14;
const FEATHER = 0.015;

const BLOCK = 16;
const BLOCKS_ACROSS = 10;
const CANDIDATE_BLOCKS = 48;
/** Texture is what differs from the pixels this far away. */
const TEXTURE_REACH = 4;

/** Finds a point of the picture, held inside the photo, in the plate's data. */
type Locate = (x: number, y: number) => number;

function locator(plan: RenderPlan, plate: Plate, photo: Box): Locate {
  const [a, b, c, d, e, f] = chain(pictureToSource(plan), sourceToPlate(plate));
  const { width, height } = plate.pixels;
  return (wantedX, wantedY) => {
    const x = clamp(wantedX, photo.x, photo.x + photo.width - 1) + 0.5;
    const y = clamp(wantedY, photo.y, photo.y + photo.height - 1) + 0.5;
    const column = clamp(Math.floor(a * x + c * y + e), 0, width - 1);
    return (clamp(Math.floor(b * x + d * y + f), 0, height - 1) * width + column) * 4;
  };
}

/** The mean of the middle half, which keeps a gradient and ignores a hook or a speck. */
function middleMean(values: number[]): number {
  const cut = Math.floor((values.length + 1) / 4);
  return mean(values.sort((a, b) => a - b).slice(cut, values.length - cut));
}

/** The colour `distance` cells out from a place on an edge: the farther, the more of the edge counts. */
function carried(edge: Rgb[], place: number, distance: number): Rgb {
  const reach = Math.min(WIDEST_WINDOW, 2 * distance + 1);
  const near = Array.from(
    { length: 2 * reach + 1 },
    (_, index) => edge[clamp(place - reach + index, 0, edge.length - 1)]!,
  );
  return perChannel((channel) => middleMean(near.map((colour) => colour[channel])));
}

/** Adds lines before and after, carried out from the first and the last. */
function grow(lines: Rgb[][], before: number, after: number): Rgb[][] {
  const outwards = (edge: Rgb[], count: number): Rgb[][] => {
    const grown = [edge];
    while (grown.length <= count) {
      const last = grown.at(-1)!;
      const settled = grown.length > WIDEST_WINDOW;
      grown.push(settled ? last : edge.map((_, place) => carried(last, place, grown.length)));
    }
    return grown.slice(1);
  };
  return [...outwards(lines[0]!, before).reverse(), ...lines, ...outwards(lines.at(-1)!, after)];
}

function transposed<T>(lines: T[][]): T[][] {
  return lines[0]!.map((_, index) => lines.map((line) => line[index]!));
}

function carryLight(size: Size, photo: Box, data: Pixels['data'], locate: Locate): Pixels {
  const cell = Math.max(size.width, size.height) / CELLS_ALONG_LONG_EDGE;
  const light = newPixels({
    width: Math.ceil(size.width / cell),
    height: Math.ceil(size.height / cell),
  });
  const [cellWidth, cellHeight] = [size.width / light.width, size.height / light.height];
  const [left, top] = [Math.floor(photo.x / cellWidth), Math.floor(photo.y / cellHeight)];
  const right = Math.min(light.width, Math.ceil((photo.x + photo.width) / cellWidth));
  const bottom = Math.min(light.height, Math.ceil((photo.y + photo.height) / cellHeight));

  const colourOf = (column: number, row: number): Rgb => {
    // Painters only see the cells at the photo's edge, so those farther in get a single point.
    const inner = Math.min(column - left, right - 1 - column, row - top, bottom - 1 - row) > 1;
    const points = inner ? 1 : POINTS;
    // A cell that the edge cuts through is moved inside, to be measured on as many pixels as any.
    const x = clamp(column * cellWidth, photo.x, photo.x + photo.width - cellWidth);
    const y = clamp(row * cellHeight, photo.y, photo.y + photo.height - cellHeight);
    const found = Array.from({ length: points * points }, (_, index) =>
      locate(
        x + (((index % points) + 0.5) / points) * cellWidth,
        y + ((Math.floor(index / points) + 0.5) / points) * cellHeight,
      ),
    );
    return perChannel((channel) => mean(found.map((at) => data[at + channel]!)));
  };
  const columns = Array.from({ length: right - left }, (_, column) =>
    Array.from({ length: bottom - top }, (_, row) => colourOf(left + column, top + row)),
  );
  const rows = transposed(grow(columns, left, light.width - right));
  grow(rows, top, light.height - bottom)
    .flat()
    .forEach((colour, index) => light.data.set(colour, index * 4));
  return light;
}

/** Shuffles blocks of fine detail from the calmer half of the extended edges, where no product is. */
function gatherTexture(size: Size, photo: Box, data: Pixels['data'], locate: Locate): Pixels {
  const random = seededRandom();
  const inset = BLOCK + TEXTURE_REACH;
  const [right, bottom] = [photo.x + photo.width, photo.y + photo.height];
  const alongX = (): number => photo.x + random() * (photo.width - inset);
  const alongY = (): number => photo.y + random() * (photo.height - inset);
  const edges = [
    photo.x > 0 && (() => [photo.x + TEXTURE_REACH, alongY()] as const),
    photo.y > 0 && (() => [alongX(), photo.y + TEXTURE_REACH] as const),
    right < size.width && (() => [right - inset, alongY()] as const),
    bottom < size.height && (() => [alongX(), bottom - inset] as const),
  ].filter((edge) => edge !== false);

  const green = (x: number, y: number): number => data[locate(x, y) + 1]!;
  const blocks = Array.from({ length: CANDIDATE_BLOCKS }, (_, index) => {
    const [left, top] = edges[index % edges.length]!().map(Math.round) as [number, number];
    const detail = Array.from({ length: BLOCK * BLOCK }, (_, at) => {
      const [x, y, r] = [left + (at % BLOCK), top + Math.floor(at / BLOCK), TEXTURE_REACH];
      return (
        green(x, y) - (green(x - r, y) + green(x + r, y) + green(x, y - r) + green(x, y + r)) / 4
      );
    });
    return { detail, energy: mean(detail.map((value) => value * value)) };
  }).sort((a, b) => a.energy - b.energy);

  const edge = BLOCK * BLOCKS_ACROSS;
  const texture = newPixels({ width: edge, height: edge });
  for (let block = 0; block < BLOCKS_ACROSS ** 2; block++) {
    const corner = (Math.floor(block / BLOCKS_ACROSS) * edge + (block % BLOCKS_ACROSS)) * BLOCK;
    const sign = random() < 0.5 ? 1 : -1;
    blocks[Math.floor((random() * CANDIDATE_BLOCKS) / 2)]!.detail.forEach((value, index) => {
      const at = (corner + Math.floor(index / BLOCK) * edge + (index % BLOCK)) * 4;
      texture.data.fill(128 + sign * value, at, at + 3);
    });
  }
  return texture;
}

export function extendBackdrop(plan: RenderPlan, plate: Plate, photo: Box): Backdrop {
  const { size } = plan;
  const locate = locator(plan, plate, photo);
  return {
    light: carryLight(size, photo, plate.pixels.data, locate),
    texture: gatherTexture(size, photo, plate.pixels.data, locate),
    feather: FEATHER * Math.max(size.width, size.height),
  };
}
