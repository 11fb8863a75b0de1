import { pino } from "pino";
import { createSkippableClock } from "@/server/clock";
import { startDemo } from "@/server/demo/start-demo";
import { SETUP_CODE, TEST_START } from "../../support/test-server";
import { WEB_ROOT } from "./fixtures";

export const startTestDemo = () =>
  startDemo({
    host: "127.0.0.1",
    port: 0,
    webRoot: WEB_ROOT,
    setupCode: SETUP_CODE,
    empty: false,
    clock: createSkippableClock(TEST_START),
    logger: pino({ level: "error" }),
  });
