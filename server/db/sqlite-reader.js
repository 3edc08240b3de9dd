// The thread that sqlite-thread.js starts. An error ends it, and is thrown where the query was asked.
import { parentPort, workerData as file } from 'node:worker_threads';
import Database from 'better-sqlite3';

let database;
parentPort.on('message', ({ sql, parameters }) => {
  database ??= new Database(file, { readonly: true });
  parentPort.postMessage(database.prepare(sql).all(parameters));
});
