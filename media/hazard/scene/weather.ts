import type { WeatherName } from '../script/clip';

export type Rgb = readonly [red: number, green: number, blue: number];

export interface Weather {
  /** Linear light intensities. */
  skyLight: Rgb;
  groundLight: Rgb;
  sunLight: Rgb;
  /** Display colours, 0 to 1. */
  fogColour: Rgb;
  zenithColour: Rgb;
  cloudColour: Rgb;
  cloudShadeColour: Rgb;
  /** Noise level above which the sky is cloud: lower is cloudier. */
  cloudThreshold: number;
  /** Extinction per metre. */
  fogDensity: number;
  /** Scenery beyond this many metres is culled. */
  drawDistance: number;
  hasShadows?: boolean;
  hasVehicleLights?: boolean;
  isDark?: boolean;
  isWet?: boolean;
}

export const WEATHERS: Record<WeatherName, Weather> = {
  sun: {
    skyLight: [0.47, 0.52, 0.62],
    groundLight: [0.36, 0.32, 0.27],
    sunLight: [1.15, 1.03, 0.83],
    fogColour: [0.78, 0.83, 0.88],
    zenithColour: [0.45, 0.62, 0.84],
    cloudColour: [0.98, 0.98, 0.97],
    cloudShadeColour: [0.66, 0.68, 0.73],
    cloudThreshold: 0.48,
    fogDensity: 0.0013,
    drawDistance: 1000,
    hasShadows: true,
  },
  overcast: {
    skyLight: [0.82, 0.85, 0.9],
    groundLight: [0.34, 0.33, 0.3],
    sunLight: [0.42, 0.4, 0.36],
    fogColour: [0.8, 0.82, 0.84],
    zenithColour: [0.6, 0.69, 0.8],
    cloudColour: [0.9, 0.9, 0.91],
    cloudShadeColour: [0.6, 0.63, 0.68],
    cloudThreshold: 0.3,
    fogDensity: 0.0018,
    drawDistance: 1000,
  },
  rain: {
    skyLight: [0.64, 0.68, 0.75],
    groundLight: [0.28, 0.29, 0.3],
    sunLight: [0.27, 0.27, 0.28],
    fogColour: [0.66, 0.69, 0.72],
    zenithColour: [0.5, 0.53, 0.58],
    cloudColour: [0.68, 0.7, 0.73],
    cloudShadeColour: [0.44, 0.47, 0.52],
    cloudThreshold: 0.2,
    fogDensity: 0.0042,
    drawDistance: 700,
    hasVehicleLights: true,
    isWet: true,
  },
  dusk: {
    skyLight: [0.27, 0.29, 0.42],
    groundLight: [0.14, 0.12, 0.14],
    sunLight: [0.26, 0.17, 0.11],
    fogColour: [0.6, 0.5, 0.52],
    zenithColour: [0.22, 0.3, 0.52],
    cloudColour: [0.93, 0.62, 0.48],
    cloudShadeColour: [0.36, 0.32, 0.44],
    cloudThreshold: 0.5,
    fogDensity: 0.0015,
    drawDistance: 1000,
    hasVehicleLights: true,
    isDark: true,
  },
  mist: {
    skyLight: [0.78, 0.8, 0.83],
    groundLight: [0.36, 0.36, 0.34],
    sunLight: [0.3, 0.28, 0.24],
    fogColour: [0.8, 0.82, 0.82],
    zenithColour: [0.82, 0.84, 0.85],
    cloudColour: [0.85, 0.86, 0.86],
    cloudShadeColour: [0.8, 0.82, 0.83],
    cloudThreshold: 0.3,
    fogDensity: 0.0105,
    drawDistance: 380,
    hasVehicleLights: true,
  },
};
