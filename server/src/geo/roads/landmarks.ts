import FlatQueue from 'flatqueue';
import { leastBy } from '../lists';
import { type Edge, type Move, movesBack, movesOn } from './graph';

const LANDMARKS = 8;
const COLUMNS = 2 * LANDMARKS;

/**
 * The cost from and to a few far-flung edges, for every edge. By the triangle inequality these give a close
 * lower bound on the cost between any two, which keeps the search for a route narrow.
 */
export class Landmarks {
  private readonly table: Int32Array;

  constructor(edges: Edge[]) {
    this.table = new Int32Array(edges.length * COLUMNS);
    const back = movesBack(edges);
    const throughRoads = edges.filter(({ local }) => !local);
    const fromNearest = new Float64Array(edges.length).fill(Number.MAX_VALUE);
    for (let column = 0; column < COLUMNS; column += 2) {
      const farthest = leastBy(throughRoads, ({ id }) => -(fromNearest[id] ?? 0));
      if (!farthest) return;
      costsFrom(farthest, movesOn, edges.length).forEach((cost, id) => {
        this.table[id * COLUMNS + column] = cost;
        fromNearest[id] = Math.min(fromNearest[id] ?? 0, cost);
      });
      costsFrom(farthest, back, edges.length).forEach((cost, id) => {
        this.table[id * COLUMNS + column + 1] = -cost;
      });
    }
  }

  /** The least that it can cost to get from an edge to the end of any of these last moves. */
  boundTo(goals: Move[]): (edge: Edge) => number {
    const { table } = this;
    const goal = Int32Array.from({ length: COLUMNS }, (_, column) =>
      Math.min(...goals.map(({ onto, cost }) => (table[onto.id * COLUMNS + column] ?? 0) + cost)),
    );
    return ({ id }) => {
      let bound = 0;
      for (let column = 0; column < COLUMNS; column++) {
        bound = Math.max(bound, (goal[column] ?? 0) - (table[id * COLUMNS + column] ?? 0));
      }
      return bound;
    };
  }
}

function costsFrom(start: Edge, movesOf: (edge: Edge) => Move[], edgeCount: number): Float64Array {
  const costs = new Float64Array(edgeCount).fill(Infinity);
  const queue = new FlatQueue<Edge>();
  costs[start.id] = 0;
  for (let edge: Edge | undefined = start; edge; edge = queue.pop()) {
    for (const { onto, cost } of movesOf(edge)) {
      const total = (costs[edge.id] ?? 0) + cost;
      if (total >= (costs[onto.id] ?? 0)) continue;
      costs[onto.id] = total;
      queue.push(onto, total);
    }
  }
  return costs;
}
