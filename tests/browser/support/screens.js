const touch = (width, height) => ({ viewport: { width, height }, hasTouch: true, isMobile: true });

/** Context options for each size that Sundog is laid out for, as in `test.use(SCREENS.desktop)`. */
export const SCREENS = {
  smallPhone: touch(360, 640),
  phone: touch(390, 844),
  sidewaysPhone: touch(844, 390),
  tablet: touch(820, 1180),
  desktop: { viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false },
};
