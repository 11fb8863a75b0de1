// Preloaded into a child process, so that a test can move a clock which the product only reads.
import { isMainThread } from "node:worker_threads";

const realNow = Date.now;
let ahead = Number(process.env.TEST_CLOCK_AHEAD ?? 0);
Date.now = () => realNow() + ahead;

process.on("message", ({ advance }) => {
  ahead += advance;
  process.send("advanced");
});
if (isMainThread) process.channel?.unref();
