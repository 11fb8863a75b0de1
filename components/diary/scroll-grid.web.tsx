import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import { useAppTheme } from "@/hooks/use-app-theme";
import type { ScrollGridProps } from "./scroll-grid-props";

/** One scroller with sticky edges, so that no script runs while it moves. */
export function ScrollGrid(props: ScrollGridProps): ReactElement {
  const { colors, scheme } = useAppTheme();
  const scroller = useRef<HTMLDivElement>(null);
  const [top] = useState(props.startAt);
  useLayoutEffect(() => void scroller.current?.scrollTo({ top }), [top]);
  const edge = {
    position: "sticky",
    zIndex: 1,
    background: colors.card,
  } as const;
  const row = { display: "flex", minWidth: props.gutterWidth + props.minWidth };
  const gutter = { ...edge, insetInlineStart: 0, width: props.gutterWidth };

  return (
    <div
      ref={scroller}
      role="region"
      aria-label={props.label}
      tabIndex={0}
      style={{
        minHeight: 0,
        overflow: "auto",
        colorScheme: scheme,
        // Otherwise the browser paints every booking again for each frame of a scroll.
        background: colors.card,
        willChange: "scroll-position",
      }}
    >
      <div style={{ ...row, ...edge, top: 0, zIndex: 2 }}>
        <div style={gutter} />
        {props.header}
      </div>
      <div style={row}>
        <div style={gutter}>{props.gutter}</div>
        {props.children}
      </div>
    </div>
  );
}
