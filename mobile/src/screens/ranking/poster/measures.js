import { PixelRatio } from 'react-native';

/** For each size of poster, how many covers stand in each line under the podium. */
export const LINE_LENGTHS = { 10: [4], 25: [5, 5, 6], 100: [7, 10] };
export const POSTER_SIZES = Object.keys(LINE_LENGTHS).map(Number);

/** In pixels: wide enough to read the titles of the Top 100. */
export const POSTER_WIDTH = 1440;
export const POSTER_MARGIN = 80;

/** Turns the picture's pixels into points, so that it is the same size from every phone. */
export const pixels = (count) => count / PixelRatio.get();
