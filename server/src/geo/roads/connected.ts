import { type Edge, type Move, movesBack, movesOn } from './graph';

/** Keeps and numbers the largest strongly connected part: a truck can get to all of it, and away again. */
export function keepLargestPart(edges: Edge[]): Edge[] {
  const back = movesBack(numbered(edges));
  const unplaced = new Set(edges);
  let largest = new Set<Edge>();
  for (const seed of unplaced) {
    if (unplaced.size <= largest.size) break;
    const part = reach(seed, back, reach(seed, movesOn, unplaced));
    for (const edge of part) unplaced.delete(edge);
    if (part.size > Math.max(1, largest.size)) largest = part;
  }

  const isKept = ({ onto }: Move): boolean => largest.has(onto);
  for (const edge of largest) if (!edge.moves.every(isKept)) edge.moves = edge.moves.filter(isKept);
  return numbered([...largest]);
}

function numbered(edges: Edge[]): Edge[] {
  edges.forEach((edge, id) => (edge.id = id));
  return edges;
}

function reach(seed: Edge, movesOf: (edge: Edge) => Move[], among: Set<Edge>): Set<Edge> {
  const reached = new Set([seed]);
  for (const edge of reached) for (const { onto } of movesOf(edge)) if (among.has(onto)) reached.add(onto);
  return reached;
}
