export interface Size {
  width: number;
  height: number;
}

export const FRAMES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
} satisfies Record<string, Size>;

export type FrameName = keyof typeof FRAMES;

export const rotateSize = ({ width, height }: Size): Size => ({ width: height, height: width });
