export interface Device {
  width: number;
  height: number;
  fontScale: number;
  insets: { top: number; bottom: number };
}

export const DEVICES: Record<string, Device> = {
  small: {
    width: 320,
    height: 568,
    fontScale: 1,
    insets: { top: 20, bottom: 0 },
  },
  phone: {
    width: 390,
    height: 844,
    fontScale: 1,
    insets: { top: 47, bottom: 34 },
  },
  'large-text': {
    width: 360,
    height: 740,
    fontScale: 1.6,
    insets: { top: 24, bottom: 16 },
  },
  tablet: {
    width: 820,
    height: 1180,
    fontScale: 1,
    insets: { top: 24, bottom: 20 },
  },
  landscape: {
    width: 1180,
    height: 820,
    fontScale: 1,
    insets: { top: 24, bottom: 20 },
  },
};
