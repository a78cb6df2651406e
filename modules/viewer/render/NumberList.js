const FIRST_ITEMS = 64;

/** A typed array that grows by items of one size. A bench may have millions, which the GPU takes as they are. */
export class NumberList {
  constructor(TypedArray, itemSize) {
    this.array = new TypedArray(FIRST_ITEMS * itemSize);
    this.itemSize = itemSize;
    this.length = 0;
  }

  add(item) {
    if (this.length === this.array.length) {
      const full = this.array;
      this.array = new full.constructor(2 * full.length);
      this.array.set(full);
    }
    for (let i = 0; i < this.itemSize; i++) this.array[this.length++] = item[i];
  }

  filled() {
    return this.array.subarray(0, this.length);
  }
}
