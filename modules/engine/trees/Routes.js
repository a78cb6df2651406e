/** Numbers for sequences of choices, so that two rays' ways can be compared at a glance. */
export class Routes {
  constructor() {
    this.branches = [null];
  }

  /** The number of the sequence that adds `choice` to `route`. The empty one is 0. */
  after(route, choice) {
    const branches = (this.branches[route] ??= new Map());
    let next = branches.get(choice);
    if (next === undefined) {
      next = this.branches.push(null) - 1;
      branches.set(choice, next);
    }
    return next;
  }
}
