import { AIR } from "../scene/Scene.js";

const STRIDE = 17;

/** Rays packed into one buffer. As objects, a hundred thousand would keep the collector busy. */
export class RayStack {
  constructor() {
    this.capacity = 4;
    this.records = new Float64Array(this.capacity * STRIDE);
    this.count = 0;
  }

  push(ray) {
    if (this.count === this.capacity) this.grow();
    const at = STRIDE * this.count++;
    const { records } = this;
    records[at] = ray.x;
    records[at + 1] = ray.y;
    records[at + 2] = ray.dx;
    records[at + 3] = ray.dy;
    records[at + 4] = ray.wavelengthNm;
    records[at + 5] = ray.intensity;
    records[at + 6] = ray.weight;
    records[at + 7] = ray.s1;
    records[at + 8] = ray.s2;
    records[at + 9] = ray.s3;
    records[at + 10] = ray.medium.order;
    records[at + 11] = ray.surface === null ? -1 : ray.surface.id;
    records[at + 12] = ray.passed;
    records[at + 13] = ray.bounces;
    records[at + 14] = ray.began;
    records[at + 15] = ray.parent;
    records[at + 16] = ray.source;
  }

  popInto(ray, { parts, surfaces }) {
    const at = STRIDE * --this.count;
    const { records } = this;
    ray.x = records[at];
    ray.y = records[at + 1];
    ray.dx = records[at + 2];
    ray.dy = records[at + 3];
    ray.wavelengthNm = records[at + 4];
    ray.intensity = records[at + 5];
    ray.weight = records[at + 6];
    ray.s1 = records[at + 7];
    ray.s2 = records[at + 8];
    ray.s3 = records[at + 9];
    const order = records[at + 10] | 0;
    const surface = records[at + 11] | 0;
    ray.medium = order < parts.length ? parts[order] : AIR;
    ray.surface = surface < 0 ? null : surfaces[surface];
    ray.passed = records[at + 12] | 0;
    ray.bounces = records[at + 13] | 0;
    ray.began = records[at + 14] | 0;
    ray.parent = records[at + 15] | 0;
    ray.source = records[at + 16] | 0;
  }

  grow() {
    this.capacity *= 4;
    const records = new Float64Array(this.capacity * STRIDE);
    records.set(this.records);
    this.records = records;
  }
}
