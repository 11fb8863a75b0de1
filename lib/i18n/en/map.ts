export const map = {
  withPin: "Map with a pin at the address",
  withProvider: "Map of the address and the provider’s position",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  moveByButtons: "Move the pin with buttons",
  move: {
    north: "Move the pin %{length} m north",
    south: "Move the pin %{length} m south",
    east: "Move the pin %{length} m east",
    west: "Move the pin %{length} m west",
  },
  metres: "%{length} m",
  kilometres: "%{length} km",
} as const;
