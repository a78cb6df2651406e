/** "1 scheme", "3 schemes". */
export const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const skippedWarning = (count) =>
  `Skipped ${counted(count, "element")} of unknown kind. The rest is here.`;
