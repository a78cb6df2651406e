// Only some phone browsers can vibrate.
const vibrate = (patternMs) => () => navigator.vibrate?.(patternMs);

export const haptics = {
  tick: vibrate(4),
  thud: vibrate(15),
  success: vibrate([12, 60, 24]),
  failure: vibrate([30, 40, 30]),
};
