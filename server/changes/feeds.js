// A feed carries changes from the process that made them to every server, once they are committed.
// send(ctx, text) adds one, also to the log. follow(ctx, { onChange, onBreak }) hears those made from then on,
// and gives the function that stops it. After onBreak(error) some may have been missed, and no more come.
import * as postgres from './postgres-feed.js';
import * as sqlite from './sqlite-feed.js';

const FEEDS = { postgres, sqlite };

export const feedOf = ({ dialect }) => FEEDS[dialect.name];
