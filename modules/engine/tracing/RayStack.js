import { RAY_SIZE } from "../optics/Ray.js";

/** Rays packed into one buffer. As objects, a hundred thousand would keep the collector busy. */
export class RayStack {
  constructor() {
    this.capacity = 4;
    this.numbers = new Float64Array(this.capacity * RAY_SIZE);
    this.count = 0;
  }

  push(ray) {
    if (this.count === this.capacity) this.grow();
    ray.writeTo(this.numbers, RAY_SIZE * this.count++);
  }

  popInto(ray, scene) {
    ray.readFrom(this.numbers, RAY_SIZE * --this.count, scene);
  }

  readInto(ray, place, scene) {
    ray.readFrom(this.numbers, RAY_SIZE * place, scene);
    return ray;
  }

  grow() {
    this.capacity *= 4;
    const numbers = new Float64Array(this.capacity * RAY_SIZE);
    numbers.set(this.numbers);
    this.numbers = numbers;
  }
}
