export type HeadlineTarget =
  { kind: 'point'; pointId: string } | { kind: 'province'; provinceCode: string } | { kind: 'floodList' };

export interface Headline {
  title: string;
  detail: string;
  /** What a tap opens. Null when the headline names no one thing. */
  target: HeadlineTarget | null;
}
