/** The attribute that holds an occurrence's status is the first of these that it has. */
export const OCCURRENCE_STATUS_FIELDS = ['STATUS', 'STATUS_DESCRIPTION'];

export const OCCURRENCE_IMPORTANCE = {
  producer: 0.95,
  'past-producer': 0.8,
  deposit: 0.7,
  prospect: 0.5,
  showing: 0.3,
  minor: 0.1,
};
export type OccurrenceStatus = keyof typeof OCCURRENCE_IMPORTANCE;

const STATUS_RULES: [OccurrenceStatus, RegExp][] = [
  ['past-producer', /^past produc(er|ing mine)/i],
  ['producer', /^produc(er|ing mine)/i],
  ['deposit', /^(deposit|developed)/i],
  ['prospect', /^prospect/i],
  ['showing', /^(occurrence|showing|placer)/i],
];

/** Maps each province's status terms to one scale. A quarry is not a mine, and is `minor`. */
export function classifyOccurrenceStatus(status: string | undefined): OccurrenceStatus {
  return STATUS_RULES.find(([, pattern]) => pattern.test(status ?? ''))?.[0] ?? 'minor';
}
