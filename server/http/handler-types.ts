import type { Request } from "express";
import type {
  ParsedInput,
  RouteName,
  RouteReply,
  Routes,
} from "@/shared/contract";
import type { Requester } from "../accounts/sessions";
import type { Runtime } from "../workflows/runtime";
import type { CsvFile } from "./send-csv";

type Call<Name extends RouteName> = ParsedInput<Name> & {
  request: Request;
  requester: Routes[Name]["access"] extends "anyone" ? undefined : Requester;
};

type Reply<Name extends RouteName> = Routes[Name] extends { image: "reply" }
  ? Buffer
  : Routes[Name] extends { csv: true }
    ? CsvFile
    : RouteReply<Name>;

/** One handler for each route of a table, typed by the contract. */
export type Handlers<Table> = {
  [Name in keyof Table & RouteName]: (
    runtime: Runtime,
    call: Call<Name>,
  ) => Promise<Reply<Name>> | Reply<Name>;
};

export const asList = async <Item>(
  items: Item[] | Promise<Item[]>,
): Promise<{ items: Item[] }> => ({ items: await items });
