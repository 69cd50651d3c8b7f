/** What each liberty that search takes with the typed text counts against a suggestion. The least comes first. */
export const DOUBT = {
  synonym: 0.01,
  /** The last word is still being typed. */
  unfinished: 0.25,
  initial: 0.2,
  shortened: 0.85,
  typo: 0.9,
  twoTypos: 1.5,
  outOfOrder: 0.15,
  alias: 0.12,
  /** A word of the name that was not typed. */
  omitted: { filler: 0.03, title: 0.08, number: 0.3, name: 0.3 },
  mostOmitted: 1,
  /** A typed word that the suggestion does not account for. */
  unexplained: { filler: 0.4, title: 1, number: 2, name: 3 },
  /** A typed word that is not in the name, but in the address, neighbourhood or trade. */
  context: 0.5,
  nextDistrict: 0.8,
  /** Below a typo, so that a real street at its nearest number beats a look-alike that has the number. */
  nearNumber: 0.5,
  farNumber: 0.7,
  noNumbers: 0.8,
  otherSuffix: 0.1,
  corner: 0.1,
  /** Two streets with no "y" or "and" between them. */
  unmarkedCorner: 0.7,
  /** Among namesakes the order is main street, suburb, business, side street, small neighbourhood. */
  venue: 0.05,
  bareStreet: 0.12,
  mainStreet: -0.28,
  smallDistrict: 0.13,
  /** Suggestions this much more doubtful than the best are left out. */
  spread: 1.6,
  most: 6,
  /** A street whose name fits this much worse than another's is not searched for doors and corners. */
  streetSpread: 4,
};
