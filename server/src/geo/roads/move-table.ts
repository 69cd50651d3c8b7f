import type { Edge } from './graph';

/** The moves between numbered edges, packed for searching. Those of edge `e` run from `first[e]` to `first[e + 1]`. */
export interface MoveTable {
  first: Int32Array;
  onto: Int32Array;
  cost: Int32Array;
}

/** Numbers these edges in their order, and packs the moves that stay among them. */
export function packMoves(
  edges: Edge[],
  after: (edge: Edge) => Edge[],
  costOf: (from: Edge, onto: Edge) => number,
): MoveTable {
  edges.forEach((edge, id) => (edge.id = id));
  const first = [0];
  const onto: number[] = [];
  const cost: number[] = [];
  for (const edge of edges) {
    for (const next of after(edge)) {
      if (edges[next.id] !== next) continue;
      onto.push(next.id);
      cost.push(costOf(edge, next));
    }
    first.push(onto.length);
  }
  return { first: new Int32Array(first), onto: new Int32Array(onto), cost: new Int32Array(cost) };
}

export function forEachMove(
  table: MoveTable,
  edge: number,
  visit: (onto: number, cost: number) => void,
): void {
  const end = table.first[edge + 1] ?? 0;
  for (let move = table.first[edge] ?? 0; move < end; move++)
    visit(table.onto[move] ?? 0, table.cost[move] ?? 0);
}

export const edgeCount = ({ first }: MoveTable): number => first.length - 1;

/** The same moves, each pointing back at where it came from. */
export function reversed(table: MoveTable): MoveTable {
  const edges = edgeCount(table);
  const first = new Int32Array(edges + 1);
  const onto = new Int32Array(table.onto.length);
  const cost = new Int32Array(table.onto.length);
  for (let edge = 0; edge < edges; edge++)
    forEachMove(table, edge, (to) => (first[to] = (first[to] ?? 0) + 1));
  for (let edge = 1; edge <= edges; edge++) first[edge] = (first[edge] ?? 0) + (first[edge - 1] ?? 0);
  // Each range is filled from its end, which leaves `first` at its start.
  for (let edge = 0; edge < edges; edge++) {
    forEachMove(table, edge, (to, moveCost) => {
      const move = (first[to] = (first[to] ?? 0) - 1);
      onto[move] = edge;
      cost[move] = moveCost;
    });
  }
  return { first, onto, cost };
}
