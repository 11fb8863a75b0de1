import { Duplex } from "node:stream";
import { DatabaseAway } from "../unreachable";
import type { Engine } from "./engine";

/** What `pg` takes for a TCP socket. It ends when its engine does. */
export class EngineSocket extends Duplex {
  readonly #engine: Engine;

  constructor(engine: Engine) {
    super();
    this.#engine = engine;
  }

  connect(): void {
    const lose = (): void => void this.destroy(new DatabaseAway());
    const ended = this.#engine.ended;
    if (ended.aborted) return lose();
    ended.addEventListener("abort", lose);
    this.once("close", () => ended.removeEventListener("abort", lose));
    process.nextTick(() => this.emit("connect"));
  }
  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  override _writev(chunks: { chunk: Buffer }[], done: () => void): void {
    this.#engine.exchange(
      Buffer.concat(chunks.map(({ chunk }) => chunk)),
      (reply) => {
        done();
        if (reply.length > 0 && !this.destroyed) this.push(reply);
      },
    );
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }
}
