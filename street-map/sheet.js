import L from "leaflet";

const MARGIN = 0.25;

/**
 * A canvas a little larger than the view, which Leaflet moves and scales with the map until it
 * is next painted. One canvas, unlike a grid of them, has no seams and cuts no name in two.
 */
export const createSheet = (map) => {
  const canvas = document.createElement("canvas");
  const overlay = L.svgOverlay(canvas, map.getBounds()).addTo(map);

  /** Clears the canvas and lays it over the present view. */
  const begin = () => {
    const margin = map.getSize().multiplyBy(MARGIN).round();
    const size = map.getSize().add(margin.multiplyBy(2));
    const corner = map.containerPointToLayerPoint(margin.multiplyBy(-1)).round();
    const density = Math.min(2, window.devicePixelRatio);
    overlay.setBounds(
      L.latLngBounds([corner, corner.add(size)].map((at) => map.layerPointToLatLng(at))),
    );
    Object.assign(canvas, { width: size.x * density, height: size.y * density });
    const context = canvas.getContext("2d");
    context.scale(density, density);

    const zoom = map.getZoom();
    const origin = corner.add(map.getPixelOrigin());
    return {
      context,
      zoom,
      size,
      origin,
      worldPx: map.options.crs.scale(zoom),
      view: L.bounds(margin, margin.add(map.getSize())),
      pixelOf: (place) => map.project(place, zoom).subtract(origin),
    };
  };
  return { begin };
};
