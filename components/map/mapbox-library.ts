// A download of its own. It must import nothing else, or that would join the first download.
import "mapbox-gl/dist/mapbox-gl.css";

export { default as mapbox } from "mapbox-gl";
