// The scribe's thread. The build bundles it by itself, beside the program.
import { parentPort, workerData } from 'node:worker_threads';
import { connect } from '../format';
import { type Call, createScribe } from './scribe';

const sql = connect(workerData);
const scribe = createScribe(sql);

parentPort?.on('message', (calls: Call[] | 'close') => {
  if (calls !== 'close') return parentPort?.postMessage(scribe.commit(calls));
  sql.close();
  parentPort?.close();
});
