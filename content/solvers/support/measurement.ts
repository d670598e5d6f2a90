export function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function calculateArcLength(radius, degrees) {
  return radius * convertToRadians(degrees);
}

export function calculateSectorArea(radius, degrees) {
  return (radius * calculateArcLength(radius, degrees)) / 2;
}

export function calculateBoxSurfaceArea([width, depth, height]) {
  return 2 * (width * depth + depth * height + height * width);
}
