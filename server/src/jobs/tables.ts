export interface JobTables {
  /** A job that replaces another under its key keeps the id, and has the next revision. */
  finishedJobs: { id: string; revision: number; at: Date };
}
