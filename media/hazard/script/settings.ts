/** What stands beside the road, beyond the pavement or verge. */
export type Frontage =
  | 'terrace'
  | 'shops'
  | 'semis'
  | 'cottages'
  | 'school'
  | 'church'
  | 'park'
  | 'green'
  | 'carPark'
  | 'driveway'
  | 'hedgerow'
  | 'stoneWall'
  | 'fence'
  | 'woodland'
  | 'gateway'
  | 'treeBelt'
  | 'layBy'
  | 'oppositeCarriageway';

export interface Setting {
  /** Metres from the centre line to the kerb or verge. */
  halfWidth: number;
  /** Metres from the centre line to the middle of a running lane. */
  laneOffset: number;
  /** The pavement or verge. */
  border: { surface: 'paving' | 'tarmac' | 'grass'; width: number; height: number };
  frontages: { left: Frontage; right: Frontage };
  /** Lengths of the centre or lane line's marks and gaps, in metres. */
  centreLine: { mark: number; gap: number };
  isBuiltUp: boolean;
}

const URBAN_WARNING_LINE = { mark: 4, gap: 2 };

export const SETTINGS = {
  terracedStreet: {
    halfWidth: 5.3,
    laneOffset: 1.55,
    border: { surface: 'paving', width: 2.6, height: 0.12 },
    frontages: { left: 'terrace', right: 'terrace' },
    centreLine: URBAN_WARNING_LINE,
    isBuiltUp: true,
  },
  highStreet: {
    halfWidth: 5.3,
    laneOffset: 1.55,
    border: { surface: 'paving', width: 3.2, height: 0.12 },
    frontages: { left: 'shops', right: 'shops' },
    centreLine: URBAN_WARNING_LINE,
    isBuiltUp: true,
  },
  suburb: {
    halfWidth: 3.7,
    laneOffset: 1.8,
    border: { surface: 'tarmac', width: 2.6, height: 0.12 },
    frontages: { left: 'semis', right: 'semis' },
    centreLine: URBAN_WARNING_LINE,
    isBuiltUp: true,
  },
  village: {
    halfWidth: 3.3,
    laneOffset: 1.65,
    border: { surface: 'tarmac', width: 1.8, height: 0.1 },
    frontages: { left: 'cottages', right: 'cottages' },
    centreLine: URBAN_WARNING_LINE,
    isBuiltUp: true,
  },
  countryRoad: {
    halfWidth: 3.2,
    laneOffset: 1.6,
    border: { surface: 'grass', width: 2.4, height: 0.03 },
    frontages: { left: 'hedgerow', right: 'hedgerow' },
    centreLine: { mark: 6, gap: 3 },
    isBuiltUp: false,
  },
  // The centre line of this setting is the lane line of the bus's own carriageway.
  dualCarriageway: {
    halfWidth: 4.3,
    laneOffset: 1.85,
    border: { surface: 'grass', width: 4, height: 0.03 },
    frontages: { left: 'treeBelt', right: 'oppositeCarriageway' },
    centreLine: { mark: 2, gap: 7 },
    isBuiltUp: false,
  },
} satisfies Record<string, Setting>;

/** Offset of the centre line of a dual carriageway's opposite half. */
export const OPPOSITE_CARRIAGEWAY_OFFSET = 13;
export const SIDE_ROAD_HALF_WIDTH = 3.2;
