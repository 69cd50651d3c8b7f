import FlatQueue from 'flatqueue';
import { leastBy } from '../lists';
import { edgeCount, forEachMove, type MoveTable, reversed } from './move-table';
import type { Network } from './network';

const LANDMARKS = 16;
/** A search consults only the columns that say most about its own two ends. */
const COLUMNS_USED = 8;

/**
 * The cost from and to a few far-flung edges, for every edge. By the triangle inequality these give a close
 * lower bound on the cost between any two, which keeps the search for a route narrow.
 */
export class Landmarks {
  /** In each, the value of an edge exceeds that of another by no more than the cost of getting there. */
  private readonly columns: Int32Array[] = [];

  constructor({ edges, moves }: Network) {
    const back = reversed(moves);
    const throughRoads = edges.filter(({ local }) => !local).map(({ id }) => id);
    const fromNearest = costsFrom(0, moves);
    for (let count = 0; count < LANDMARKS; count++) {
      const farthest = leastBy(throughRoads, (edge) => -(fromNearest[edge] ?? 0)) ?? 0;
      const costs = costsFrom(farthest, moves);
      costs.forEach((cost, edge) => (fromNearest[edge] = Math.min(fromNearest[edge] ?? 0, cost)));
      this.columns.push(
        costs,
        costsFrom(farthest, back).map((cost) => -cost),
      );
    }
  }

  /** The least that it can cost from an edge to any of the goals, each with its own last cost. */
  boundTo(goals: { edge: number; cost: number }[], start: number): (edge: number) => number {
    const used = this.columns
      .map((column) => {
        const atGoal = Math.min(...goals.map(({ edge, cost }) => (column[edge] ?? 0) + cost));
        return { column, atGoal, fromStart: atGoal - (column[start] ?? 0) };
      })
      .sort((a, b) => b.fromStart - a.fromStart)
      .slice(0, COLUMNS_USED);
    return (edge) => {
      let bound = 0;
      for (const { column, atGoal } of used) bound = Math.max(bound, atGoal - (column[edge] ?? 0));
      return bound;
    };
  }
}

export const UNREACHED = 2 ** 31 - 1;

function costsFrom(start: number, moves: MoveTable): Int32Array {
  const costs = new Int32Array(edgeCount(moves)).fill(UNREACHED);
  const queue = new FlatQueue();
  let costSoFar = 0;
  const tryMove = (onto: number, cost: number): void => {
    if (costSoFar + cost >= (costs[onto] ?? 0)) return;
    costs[onto] = costSoFar + cost;
    queue.push(onto, costSoFar + cost);
  };

  tryMove(start, 0);
  for (let edge = queue.pop(); edge !== undefined; edge = queue.pop()) {
    costSoFar = costs[edge] ?? 0;
    forEachMove(moves, edge, tryMove);
  }
  return costs;
}
