/** The geometry of outlines: the polygons, as lists of `{x, y}`, that mark runs of text. */

export const turnPoint = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

export function extentOf(points, axis) {
  const places = points.map((point) => point[axis]).sort((a, b) => a - b);
  return [places[0], places.at(-1)];
}

/** The direction, in radians, that most text lies in. It may be the reverse of the way it reads. */
export function commonDirection(outlines) {
  let [across, down] = [0, 0];
  for (const outline of outlines) {
    const [[left, right], [top, bottom]] = [extentOf(outline, 'x'), extentOf(outline, 'y')];
    for (const point of outline) {
      const [x, y] = [point.x - (left + right) / 2, point.y - (top + bottom) / 2];
      // Squaring doubles a point's angle, so a run's two ends agree instead of cancelling.
      across += (x * x - y * y) / outline.length;
      down += (2 * x * y) / outline.length;
    }
  }
  return Math.atan2(down, across) / 2;
}
