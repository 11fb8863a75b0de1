import type { ReactNode } from "react";

/** A table that scrolls both ways, while its header stays at the top and its gutter at the start. */
export type ScrollGridProps = {
  label: string;
  header: ReactNode;
  gutter: ReactNode;
  gutterWidth: number;
  /** Of the header and the body, which also fill any spare width. */
  minWidth: number;
  /** How far down it opens. */
  startAt: number;
  children: ReactNode;
};
