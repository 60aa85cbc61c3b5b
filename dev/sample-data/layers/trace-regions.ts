/** A lattice of `width` by `height` cells. A cell's value is its unit's index, or `NO_UNIT`. */
export interface UnitLattice {
  width: number;
  height: number;
  units: Int8Array;
}

export const NO_UNIT = -1;

export type LatticePoint = [x: number, y: number];

/** Adjoining cells of one unit. The first ring is the outer one. */
export interface Region {
  unitIndex: number;
  rings: LatticePoint[][];
}

const SMOOTHING_PASS_COUNT = 4;

/** For each side of a cell, counter-clockwise: the offset of the neighbour, and of the side's two ends. */
const SIDES = [
  { neighbour: [0, -1], start: [0, 0], end: [1, 0] },
  { neighbour: [1, 0], start: [1, 0], end: [1, 1] },
  { neighbour: [0, 1], start: [1, 1], end: [0, 1] },
  { neighbour: [-1, 0], start: [0, 1], end: [0, 0] },
] as const;

function getUnit({ width, height, units }: UnitLattice, x: number, y: number): number {
  return x < 0 || y < 0 || x >= width || y >= height ? NO_UNIT : (units[y * width + x] ?? NO_UNIT);
}

/** True where more than two boundary segments meet. */
function isJunction(lattice: UnitLattice, [x, y]: LatticePoint): boolean {
  const around = [
    getUnit(lattice, x - 1, y - 1),
    getUnit(lattice, x, y - 1),
    getUnit(lattice, x, y),
    getUnit(lattice, x - 1, y),
  ];
  return around.filter((unit, index) => unit !== around[(index + 1) % 4]).length > 2;
}

/** Fills the region of the cell at `seed`. Returns the ends of its boundary segments, by their start. */
function collectBoundary(
  lattice: UnitLattice,
  seed: LatticePoint,
  visited: Uint8Array,
): Map<number, LatticePoint[]> {
  const unit = getUnit(lattice, ...seed);
  const endsByStart = new Map<number, LatticePoint[]>();
  const pending = [seed];
  visited[seed[1] * lattice.width + seed[0]] = 1;
  for (let cell = pending.pop(); cell; cell = pending.pop()) {
    const [x, y] = cell;
    for (const { neighbour, start, end } of SIDES) {
      const next: LatticePoint = [x + neighbour[0], y + neighbour[1]];
      if (getUnit(lattice, ...next) !== unit) {
        const key = toVertexKey(lattice, [x + start[0], y + start[1]]);
        endsByStart.set(key, [...(endsByStart.get(key) ?? []), [x + end[0], y + end[1]]]);
      } else if (!visited[next[1] * lattice.width + next[0]]) {
        visited[next[1] * lattice.width + next[0]] = 1;
        pending.push(next);
      }
    }
  }
  return endsByStart;
}

function toVertexKey({ width }: UnitLattice, [x, y]: LatticePoint): number {
  return y * (width + 1) + x;
}

/** The first ring starts at the seed cell's first side, which is on the outer boundary. */
function chainRings(
  lattice: UnitLattice,
  endsByStart: Map<number, LatticePoint[]>,
): LatticePoint[][] {
  const rings: LatticePoint[][] = [];
  for (const ends of endsByStart.values()) {
    const ring: LatticePoint[] = [];
    for (
      let vertex = ends.pop();
      vertex;
      vertex = endsByStart.get(toVertexKey(lattice, vertex))?.pop()
    )
      ring.push(vertex);
    if (ring.length > 0) rings.push(ring);
  }
  return rings;
}

/** Junctions stay fixed, so both regions along a boundary smooth it alike and no gap opens. */
function smoothRing(lattice: UnitLattice, ring: LatticePoint[]): LatticePoint[] {
  const isFixed = ring.map((vertex) => isJunction(lattice, vertex));
  let smoothed = ring;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    smoothed = smoothed.map(([x, y], index, vertices) => {
      if (isFixed[index]) return [x, y];
      const [previousX, previousY] = vertices.at(index - 1) as LatticePoint;
      const [nextX, nextY] = vertices[(index + 1) % vertices.length] as LatticePoint;
      return [(previousX + nextX + 2 * x) / 4, (previousY + nextY + 2 * y) / 4];
    });
  }
  return [...smoothed, smoothed[0] as LatticePoint];
}

function countUnit(units: number[], countedUnit: number): number {
  return units.filter((unit) => unit === countedUnit).length;
}

/** Gives each cell that has fewer than two like neighbours the unit that most of its neighbours have. */
export function removeSpecks(lattice: UnitLattice): void {
  const { width, units } = lattice;
  units.forEach((unit, index) => {
    if (unit === NO_UNIT) return;
    const [x, y] = [index % width, Math.floor(index / width)];
    const neighbours = SIDES.map(({ neighbour }) =>
      getUnit(lattice, x + neighbour[0], y + neighbour[1]),
    );
    if (countUnit(neighbours, unit) < 2)
      units[index] = neighbours.reduce((best, other) =>
        countUnit(neighbours, other) > countUnit(neighbours, best) ? other : best,
      );
  });
}

/** Converts the lattice to smooth polygons that share their boundaries exactly. */
export function traceRegions(lattice: UnitLattice): Region[] {
  const visited = new Uint8Array(lattice.units.length);
  const regions: Region[] = [];
  lattice.units.forEach((unitIndex, index) => {
    if (unitIndex === NO_UNIT || visited[index]) return;
    const seed: LatticePoint = [index % lattice.width, Math.floor(index / lattice.width)];
    const rings = chainRings(lattice, collectBoundary(lattice, seed, visited));
    regions.push({ unitIndex, rings: rings.map((ring) => smoothRing(lattice, ring)) });
  });
  return regions;
}
