// Loaded into a real server under test. Each line on its input moves its clock forward.
import { createInterface } from 'node:readline';

const realNow = Date.now;
let aheadMs = Number(process.env.CLOCK_AHEAD_MS);
Date.now = () => realNow() + aheadMs;

createInterface(process.stdin).on('line', (line) => {
  aheadMs = Number(line);
  console.log('Clock moved');
});
process.stdin.unref();
