import FlatQueue from 'flatqueue';
import type { Edge } from './graph';
import { Landmarks, UNREACHED } from './landmarks';
import { forEachMove } from './move-table';
import type { Network } from './network';
import type { Kerb } from './snap';

/** Goods are wheeled between kerb and door at walking pace, in two round trips. */
const CARRY_MS_PER_METRE = 3200;
/** A stop that is this little behind the truck is reached, and worth no trip round the block. */
const OVERSHOOT_METRES = 15;

/** A stretch of an edge, between two shares of its length. */
export interface Step {
  edge: Edge;
  start: number;
  end: number;
}

const carryCost = ({ away }: Kerb): number => away * CARRY_MS_PER_METRE;
const leavingCost = (kerb: Kerb): number => Math.round(carryCost(kerb) - kerb.share * kerb.edge.ms);
const arrivingCost = (kerb: Kerb): number => Math.round(carryCost(kerb) + kerb.share * kerb.edge.ms);

/** A* from edge to edge. The cost of an edge is that of getting to its start. */
export class Pathfinder {
  private readonly landmarks: Landmarks;
  private readonly queue = new FlatQueue();
  private readonly costs: Int32Array;
  /** The edge before or, where the route began, −1 − the index of its kerb. */
  private readonly before: Int32Array;

  constructor(private readonly network: Network) {
    this.landmarks = new Landmarks(network);
    this.costs = new Int32Array(network.edges.length);
    this.before = new Int32Array(network.edges.length);
  }

  quickest(starts: Kerb[], ends: Kerb[]): Step[] {
    const { network, queue, costs, before } = this;
    const goals = ends.map((end) => ({ end, edge: end.edge.id, cost: arrivingCost(end) }));
    const bound = this.landmarks.boundTo(goals, starts[0]?.edge.id ?? 0);
    let best = alongOneEdge(starts, ends);
    let origin = 0;
    let costSoFar = 0;

    function tryMove(onto: number, cost: number): void {
      if (costSoFar + cost >= (costs[onto] ?? 0)) return;
      costs[onto] = costSoFar + cost;
      before[onto] = origin;
      queue.push(onto, costSoFar + cost + bound(onto));
    }

    costs.fill(UNREACHED);
    queue.clear();
    for (const [index, start] of starts.entries()) {
      origin = -1 - index;
      costSoFar = leavingCost(start);
      forEachMove(network.moves, start.edge.id, tryMove);
    }
    while ((queue.peekValue() ?? Infinity) < best.cost) {
      origin = queue.pop() ?? 0;
      costSoFar = costs[origin] ?? 0;
      for (const { end, edge, cost } of goals) {
        if (edge !== origin || costSoFar + cost >= best.cost) continue;
        best = { cost: costSoFar + cost, steps: this.stepsTo(end, starts) };
      }
      forEachMove(network.moves, origin, tryMove);
    }
    return best.steps;
  }

  private stepsTo(end: Kerb, starts: Kerb[]): Step[] {
    const steps = [{ edge: end.edge, start: 0, end: end.share }];
    let id = this.before[end.edge.id] ?? -1;
    for (; id >= 0; id = this.before[id] ?? -1) {
      steps.push({ edge: this.network.edges[id] as Edge, start: 0, end: 1 });
    }
    const { edge, share } = starts[-1 - id] as Kerb;
    return [{ edge, start: share, end: 1 }, ...steps.reverse()];
  }
}

function alongOneEdge(starts: Kerb[], ends: Kerb[]): { cost: number; steps: Step[] } {
  let best = { cost: Infinity, steps: [] as Step[] };
  for (const start of starts) {
    for (const end of ends.filter(({ edge }) => edge === start.edge)) {
      const { edge, share } = start;
      const cost = carryCost(start) + Math.abs(end.share - share) * edge.ms + carryCost(end);
      if (cost >= best.cost || (share - end.share) * edge.segment.metres > OVERSHOOT_METRES) continue;
      best = { cost, steps: [{ edge, start: share, end: Math.max(share, end.share) }] };
    }
  }
  return best;
}
