import { PixelRatio } from 'react-native';

/** A capture has the screen's density, so the card is laid out to be 1080 of its pixels wide. */
const WIDTH = 4 * Math.ceil(1080 / PixelRatio.get() / 4);

/** Four by five is the tallest shape that the social networks show uncropped. */
export const CARD = { width: WIDTH, height: (WIDTH * 5) / 4 };

/** The card is designed 360 units wide. */
export const UNIT = WIDTH / 360;
