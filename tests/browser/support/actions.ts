import { readdirSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";
import type { RouteName } from "@/shared/contract";
import type { TestFirm } from "../../support/people";
import type { TestServer } from "../../support/test-server";
import type { Phone } from "./phone";

export type Stage = {
  server: TestServer;
  firm: TestFirm;
  openApp: (phone?: Phone) => Promise<Page>;
};

type Scene = {
  page: Page;
  /** Expects that it happened once on the server, and that the screen says so. It only looks. */
  done: () => Promise<unknown>;
  /** How a person tries again after a lost reply, where that is not the same button. */
  again?: () => Promise<unknown>;
} & (
  | { button: Locator; act?: undefined }
  /** For a write that no single tap makes. */
  | { act: () => Promise<unknown>; button?: undefined }
);

/** A row of the lost-reply table if it has a route, and of the double-tap table unless `noButton`. */
export type Action = {
  name: string;
  route?: RouteName;
  noButton?: true;
  /** Goes as far as the last tap. */
  arrange: (stage: Stage) => Promise<Scene>;
};

const FOLDER = new URL("../actions/", import.meta.url);

/** Every file in that folder exports its feature's `actions`. */
export const ACTIONS: Action[] = (
  await Promise.all(
    readdirSync(FOLDER).map((file) => import(new URL(file, FOLDER).href)),
  )
).flatMap(({ actions }) => actions);
