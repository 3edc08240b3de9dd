// Building, compiling and planning a query costs more than running it, so the busiest ones do that once.

class Slot {
  constructor(name) {
    this.name = name;
  }

  // The drivers would send NULL, which quietly matches nothing.
  valueIn(values) {
    const value = values?.[this.name];
    if (value === undefined)
      throw new TypeError(`The query needs a value for ${this.name}. Give null for none.`);
    return value;
  }

  [Symbol.toPrimitive]() {
    throw new TypeError(`${this.name} is only a placeholder here. Work it out before the call.`);
  }
}

const SLOTS = new Proxy({}, { get: (target, name) => new Slot(name) });

// build(ctx, values, ...variant) gives a query. It runs once for each variant, with placeholders for the
// values, so whatever changes the query's text goes in the variant: a few plain words or numbers, never
// what a user typed. Gives run(ctx, values, ...variant), which gives the rows.
export function compileOnce(build) {
  const byDialect = new WeakMap();

  function compiledFor({ db, dialect }, variant) {
    if (!byDialect.has(dialect)) byDialect.set(dialect, new Map());
    const [known, key] = [byDialect.get(dialect), variant.join('|')];
    if (!known.has(key)) {
      known.set(key, build({ db, dialect }, SLOTS, ...variant).compile());
      dialect.keepPrepared(known.get(key));
    }
    return known.get(key);
  }

  return async (ctx, values, ...variant) => {
    const { query, queryId, sql, parameters } = compiledFor(ctx, variant);
    const filled = parameters.map((given) => (given instanceof Slot ? given.valueIn(values) : given));
    return (await ctx.db.executeQuery({ query, queryId, sql, parameters: filled })).rows;
  };
}

// The same, for a query that gives one row or none.
export function compileFirst(build) {
  const run = compileOnce(build);
  return async (...args) => (await run(...args))[0];
}
