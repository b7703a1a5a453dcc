function createDevice(width, height, insets) {
  return {
    name: `${width}x${height}`,
    viewport: { width, height },
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  };
}

export const PHONE = createDevice(390, 844, { top: 47, bottom: 34 });
export const LANDSCAPE_PHONE = createDevice(844, 390, { left: 47, right: 47, bottom: 21 });

export const DEVICES = [
  createDevice(320, 568, { top: 20 }),
  createDevice(360, 800, { top: 28, bottom: 24 }),
  PHONE,
  createDevice(667, 375, {}),
  LANDSCAPE_PHONE,
  createDevice(820, 1180, { top: 24, bottom: 20 }),
  createDevice(1180, 820, { top: 24, bottom: 20 }),
  // A tablet split view.
  createDevice(320, 1180, { top: 24, bottom: 20 }),
];
