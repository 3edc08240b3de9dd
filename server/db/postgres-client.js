// A round trip costs more than most of our statements, so this connection makes as few as it can.
// PostgreSQL still runs the same statements, in the order in which they were given.
import pg from 'pg';
import { rowMaker } from './row-maker.js';

// After 57P and 08 PostgreSQL hangs up, but until the socket closes the pool would lend the connection again.
// 0A000 is a prepared statement whose columns a newer release has changed, which fails from then on.
const LASTING_ERRORS = /^(57P|08|0A000)/;

// After an error of its own, the driver can be wrong about which statements are prepared.
const spoilsConnection = (error) => !(error instanceof pg.DatabaseError) || LASTING_ERRORS.test(error.code);

// A long run of writes waits now and then, or all of it would pile up in memory.
const MOST_WRITES_AHEAD = 200;

const prepared = new Map();

// A statement with a name is parsed and planned once on each connection.
export function keepPrepared({ sql, query }) {
  const givesNothing = ['InsertQueryNode', 'UpdateQueryNode'].includes(query.kind) && !query.returning;
  if (!prepared.has(sql)) prepared.set(sql, { name: `s${prepared.size}`, givesNothing });
}

function rowParser(columns) {
  const parsers = columns.map(({ dataTypeID }) => pg.types.getTypeParser(dataTypeID));
  const toRow = rowMaker(columns);
  return (texts) => toRow(texts.map((text, index) => (text === null ? null : parsers[index](text))));
}

// pg works out how to read a row at every run. On one connection, a prepared statement's columns never change.
function readRowsWith(rowParsers, query) {
  const rows = [];
  query.handleRowDescription = ({ fields }) => {
    if (!rowParsers.has(query.name)) rowParsers.set(query.name, rowParser(fields));
  };
  query.handleDataRow = ({ fields }) => rows.push(rowParsers.get(query.name)(fields));
  return rows;
}

export class PipelinedClient extends pg.Client {
  // The error of a write that nobody waited for. It stands until the transaction is rolled back.
  #failure;
  #hungUp;
  #writesAhead = 0;
  #rowParsers = new Map();

  constructor(config) {
    super({ ...config, pipeline: true });
  }

  // All that is sent in one turn of the event loop leaves in one packet.
  #send(text, values, name, done) {
    const { stream } = this.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const query = new pg.Query(text, values, (error, result) => {
      if (error && spoilsConnection(error)) this.#hungUp ??= this.end();
      if (result && rows) result.rows = rows;
      done(error, result);
    });
    query.name = name;
    const rows = name && readRowsWith(this.#rowParsers, query);
    super.query(query);
  }

  // In a transaction, a prepared write that gives nothing back is not waited for. If it fails, PostgreSQL
  // refuses all that follows, and the next statement or the commit throws its error.
  query(text, values) {
    const { name, givesNothing } = prepared.get(text) ?? {};
    return new Promise((resolve, reject) => {
      // Hanging up has rolled back already, and a second error would hide the first.
      if (this.#hungUp && text === 'rollback') return resolve({ rows: [] });
      if (this.#failure && text !== 'rollback') return reject(this.#failure);
      if (givesNothing && this.getTransactionStatus() === 'T' && this.#writesAhead < MOST_WRITES_AHEAD) {
        this.#writesAhead++;
        this.#send(text, values, name, (error) => (this.#failure ??= error));
        return resolve({ rows: [] });
      }
      this.#writesAhead = 0;
      this.#send(text, values, name, (error, result) => {
        if (text === 'rollback') this.#failure = undefined;
        if (this.#failure ?? error) reject(this.#failure ?? error);
        else resolve(result);
      });
    });
  }
}
