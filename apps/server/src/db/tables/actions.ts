/** The stored outcome of an action other than a press, whose outcome is its event. */
export interface ActionRow {
  id: string;
  venueId: string;
  kind: string;
  outcome: string;
  at: number;
}
