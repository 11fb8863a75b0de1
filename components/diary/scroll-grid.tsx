import { useState, type ReactElement } from "react";
import { Animated, ScrollView, StyleSheet, View } from "react-native";
import type { ScrollGridProps } from "./scroll-grid-props";

/** A phone's scroller has one direction, so two are nested, and the native driver moves the gutter with the inner one. */
export function ScrollGrid(props: ScrollGridProps): ReactElement {
  const [start] = useState({ x: 0, y: props.startAt });
  const [scrolled] = useState(() => new Animated.Value(start.y));
  const [headerHeight, setHeaderHeight] = useState(0);
  const [room, setRoom] = useState(0);

  return (
    <View aria-label={props.label} style={styles.grid}>
      <View
        style={[
          styles.gutter,
          { width: props.gutterWidth, marginTop: headerHeight },
        ]}
      >
        <Animated.View
          style={{
            transform: [{ translateY: Animated.multiply(scrolled, -1) }],
          }}
        >
          {props.gutter}
        </Animated.View>
      </View>
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <View style={{ width: Math.max(room, props.minWidth) }}>
          <View
            style={styles.row}
            onLayout={({ nativeEvent }) =>
              setHeaderHeight(nativeEvent.layout.height)
            }
          >
            {props.header}
          </View>
          <Animated.ScrollView
            nestedScrollEnabled
            contentOffset={start}
            contentContainerStyle={styles.row}
            onScroll={Animated.event(
              [{ nativeEvent: { contentOffset: { y: scrolled } } }],
              {
                useNativeDriver: true,
              },
            )}
          >
            {props.children}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexShrink: 1, flexDirection: "row" },
  gutter: { overflow: "hidden" },
  row: { flexDirection: "row" },
});
