import type { Segment } from './format';

export interface SegmentContent {
  segment: Segment;
  corruptNames: string[];
}

/** The current state of one segment. `readContent` is called only if `revision` has changed. */
export interface SegmentSource {
  name: string;
  revision: string;
  /** A corrupt record takes its value from `earlierValues`, or is left out. */
  readContent: (earlierValues: Map<string, unknown>) => Promise<SegmentContent>;
}
