import FlatQueue from 'flatqueue';
import type { Edge } from './graph';
import { Landmarks } from './landmarks';
import type { Kerb } from './snap';

/** Goods are wheeled between kerb and door at walking pace. */
const CARRY_MS_PER_METRE = 800;
/** A stop that is this little behind the truck is reached, and worth no trip round the block. */
const OVERSHOOT_METRES = 15;

/** A stretch of an edge, between two shares of its length. */
export interface Step {
  edge: Edge;
  start: number;
  end: number;
}

const carryCost = ({ away }: Kerb): number => away * CARRY_MS_PER_METRE;
const leavingCost = (kerb: Kerb): number => carryCost(kerb) - kerb.share * kerb.edge.ms;
const arrivingCost = (kerb: Kerb): number => carryCost(kerb) + kerb.share * kerb.edge.ms;

/** A* from edge to edge. The cost of an edge is that of getting to its start. */
export class Pathfinder {
  private readonly landmarks: Landmarks;
  private readonly costs: Float64Array;
  /** The id of the edge before or, where the route began, −1 − the index of its kerb. */
  private readonly before: Int32Array;

  constructor(private readonly edges: Edge[]) {
    this.landmarks = new Landmarks(edges);
    this.costs = new Float64Array(edges.length);
    this.before = new Int32Array(edges.length);
  }

  quickest(starts: Kerb[], ends: Kerb[]): Step[] {
    const { costs, before } = this;
    const bound = this.landmarks.boundTo(
      ends.map((end) => ({ onto: end.edge, cost: Math.floor(arrivingCost(end)) })),
    );
    const queue = new FlatQueue<Edge>();
    let best = alongOneEdge(starts, ends);

    function goOn(edge: Edge, costSoFar: number, origin: number): void {
      for (const { onto, cost } of edge.moves) {
        const total = costSoFar + cost;
        if (total >= (costs[onto.id] ?? 0)) continue;
        costs[onto.id] = total;
        before[onto.id] = origin;
        queue.push(onto, total + bound(onto));
      }
    }

    costs.fill(Infinity);
    starts.forEach((start, index) => goOn(start.edge, leavingCost(start), -1 - index));
    for (let edge = queue.pop(); edge; edge = queue.pop()) {
      const cost = costs[edge.id] ?? 0;
      for (const end of ends) {
        if (end.edge !== edge || cost + arrivingCost(end) >= best.cost) continue;
        best = { cost: cost + arrivingCost(end), steps: this.stepsTo(end, starts) };
      }
      goOn(edge, cost, edge.id);
      if ((queue.peekValue() ?? 0) >= best.cost) break;
    }
    return best.steps;
  }

  private stepsTo(end: Kerb, starts: Kerb[]): Step[] {
    const steps = [{ edge: end.edge, start: 0, end: end.share }];
    let id = this.before[end.edge.id] ?? -1;
    for (; id >= 0; id = this.before[id] ?? -1)
      steps.push({ edge: this.edges[id] as Edge, start: 0, end: 1 });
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
