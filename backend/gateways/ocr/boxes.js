/**
 * The geometry of tilted text boxes. A box is `{x, y, width, height, angle}`: its centre, its size
 * along and across the text, and the direction of reading in radians, clockwise from rightwards.
 */

export const turnPoint = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

export const boxFromCorners = ([first, second, third]) => ({
  x: (first.x + third.x) / 2,
  y: (first.y + third.y) / 2,
  width: Math.hypot(second.x - first.x, second.y - first.y),
  height: Math.hypot(third.x - second.x, third.y - second.y),
  angle: Math.atan2(second.y - first.y, second.x - first.x),
});

/** Clockwise from the top left of the text. */
export function cornersOf({ x, y, width, height, angle }) {
  const corner = (across, down) => {
    const offset = turnPoint({ x: (across * width) / 2, y: (down * height) / 2 }, angle);
    return { x: x + offset.x, y: y + offset.y };
  };
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

export const scaleBox = ({ x, y, width, height, angle }, factor) => ({
  x: x * factor,
  y: y * factor,
  width: width * factor,
  height: height * factor,
  angle,
});

/** The same rectangle, read along whichever of its four sides is nearest to a direction. */
export function faceBox(box, direction) {
  const quarters = Math.round((direction - box.angle) / (Math.PI / 2));
  const size = quarters % 2 ? { width: box.height, height: box.width } : {};
  return { ...box, ...size, angle: box.angle + (quarters * Math.PI) / 2 };
}

/** The direction that the long boxes lie in, which may be the reverse of the way they read. */
export function commonDirection(boxes) {
  // With angles doubled, opposite directions agree, and a tall box pulls against a wide one.
  const pull = (part) =>
    boxes.reduce((sum, box) => sum + (box.width - box.height) * part(2 * box.angle), 0);
  return Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
}
