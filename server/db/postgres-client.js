// A round trip costs more than most of our statements, so this connection makes as few as it can.
// PostgreSQL still runs the same statements, in the order in which they were given.
import { Socket } from 'node:net';
import pg from 'pg';
import { cannotSave, noDatabase } from './faults.js';

// After 57P, 25P03 and 08 PostgreSQL hangs up, but until the socket closes the pool would lend the connection again.
// 0A000 is a prepared statement whose columns a newer release has changed, which fails from then on.
const LASTING_ERRORS = /^(57P|25P03|08|0A000)/;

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

export class PipelinedClient extends pg.Client {
  // The error of a write that nobody waited for. It stands until the transaction is rolled back.
  #failure;
  #hungUp;
  #writesAhead = 0;
  #socket;
  #storage;

  constructor(config) {
    const socket = new Socket();
    super({ ...config, pipeline: true, stream: () => socket });
    this.#socket = socket;
    this.#storage = config.storage;
  }

  // All that is sent in one turn of the event loop leaves in one packet.
  #send(text, values, name, done) {
    if (!this.#socket.writableCorked) {
      this.#socket.cork();
      process.nextTick(() => this.#socket.uncork());
    }
    super.query({ text, values, name }, (error, result) => done(error && this.#noted(error), result));
  }

  #noted(error) {
    this.#storage.hasFailed ||= cannotSave(error);
    if (spoilsConnection(error)) this.#hungUp ??= this.end();
    const isUnanswered = this.#socket.destroyed || error.message === 'Query read timeout';
    return isUnanswered ? noDatabase(error) : error;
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
