export function PointsAwardHost() {
  return null;
}
