import type { Edge } from './graph';
import { forEachMove, type MoveTable, packMoves, reversed } from './move-table';

const UNPLACED = -1;
const REACHED = -2;

/** The largest strongly connected part: a truck can get to all of it, and away again. */
export function largestPart(edges: Edge[], after: (edge: Edge) => Edge[]): Set<Edge> {
  const table = packMoves(edges, after, () => 0);
  const back = reversed(table);
  /** Each part goes by the first of its edges. */
  const partOf = new Int32Array(edges.length).fill(UNPLACED);

  function flood(moves: MoveTable, seed: number, over: number, mark: number): number[] {
    const flooded = [seed];
    partOf[seed] = mark;
    for (const edge of flooded) {
      forEachMove(moves, edge, (onto) => {
        if (partOf[onto] !== over) return;
        partOf[onto] = mark;
        flooded.push(onto);
      });
    }
    return flooded;
  }

  let largest = { seed: UNPLACED, size: 1 };
  for (let seed = 0; seed < partOf.length; seed++) {
    if (partOf[seed] !== UNPLACED) continue;
    const reached = flood(table, seed, UNPLACED, REACHED);
    const size = flood(back, seed, REACHED, seed).length;
    for (const edge of reached) if (partOf[edge] === REACHED) partOf[edge] = UNPLACED;
    if (size > largest.size) largest = { seed, size };
  }
  return new Set(edges.filter(({ id }) => partOf[id] === largest.seed));
}
