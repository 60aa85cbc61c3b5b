export type SqlParameter = string | number | null;

/** SQLite text with its positional parameters. */
export interface SqlFragment {
  text: string;
  parameters: SqlParameter[];
}

/** Binds each value as a parameter, and splices each nested fragment. */
export function sql(
  strings: TemplateStringsArray,
  ...values: (SqlParameter | SqlFragment)[]
): SqlFragment {
  const fragments = values.map((value) =>
    typeof value === 'object' && value !== null ? value : { text: '?', parameters: [value] },
  );
  return {
    text: strings.map((text, index) => text + (fragments[index]?.text ?? '')).join(''),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

export function joinSql(fragments: SqlFragment[], separator: string): SqlFragment {
  return {
    text: fragments.map(({ text }) => text).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

export function matchAll(conditions: (SqlFragment | undefined)[]): SqlFragment {
  return joinSql([sql`true`, ...conditions.filter((item) => item !== undefined)], ' and ');
}

/** The right side of `in`. One parameter holds any number of values. */
export function toSqlList(values: readonly (string | number)[]): SqlFragment {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
