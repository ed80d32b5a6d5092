// The scribe's thread. The build puts it beside the program.
import { parentPort, workerData } from 'node:worker_threads';
import { connect } from '../format';
import { checkpoint } from '../write-ahead-log';
import { type Call, createScribe } from './scribe';

const LULL_MS = 20;

const sql = connect(workerData);
// Filing comes back to the same pages of each index, step after step.
sql.pragma('cache_size = -16000');
const scribe = createScribe(sql);
const inALull = setTimeout(() => checkpoint(sql), LULL_MS);

parentPort?.on('message', (calls: Call[] | 'close') => {
  if (calls === 'close') {
    clearTimeout(inALull);
    sql.close();
    parentPort?.close();
    return;
  }
  parentPort?.postMessage(scribe.commit(calls));
  inALull.refresh();
});
