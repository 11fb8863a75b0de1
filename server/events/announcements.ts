import type { Resource } from "@/shared/resources";
import type { Audience, Signal } from "./signal";

/** What a transaction will say if it commits. Each audience gets one `changed` event, after the rest. */
export class Announcements {
  private readonly signals: Signal[] = [];
  private readonly changes = new Map<
    string,
    { to: Audience; resources: Resource[] }
  >();

  add(signal: Signal): void {
    this.signals.push(signal);
  }

  addChange(to: Audience, resources: Resource[]): void {
    const key = typeof to === "string" ? to : to.userId;
    const earlier = this.changes.get(key)?.resources ?? [];
    this.changes.set(key, {
      to,
      resources: [...new Set([...earlier, ...resources])],
    });
  }

  all(): Signal[] {
    return [
      ...this.signals,
      ...[...this.changes.values()].map(({ to, resources }): Signal => ({
        kind: "event",
        to,
        event: { type: "changed", resources },
      })),
    ];
  }
}
