/** "1 scheme", "3 schemes". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;
