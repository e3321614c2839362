/** In the phone's own axes: x to the right, y to the top, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const scaled = ({ x, y, z }: Vector, factor: number): Vector => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});

/** `share` of the way from one vector to another. */
export const between = (from: Vector, to: Vector, share: number): Vector => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
  z: from.z + (to.z - from.z) * share,
});

export const magnitude = (vector: Vector): number => Math.sqrt(dot(vector, vector));

export const unit = (vector: Vector): Vector => scaled(vector, 1 / magnitude(vector));
