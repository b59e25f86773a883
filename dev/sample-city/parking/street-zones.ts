import { HALF_STREET_M } from "../streets/blocks";
import { AVENUES, districtAt, STREETS } from "../streets/geography";
import { beside, edgesOf, lengthOf, type Edge, type Point } from "../streets/plane";

interface Terms {
  category: "RES" | "MIX" | "VIS";
  tariftext: string;
  maxStayMin?: number;
  holidayCapCzk?: number;
}

interface Kerb {
  name: string;
  outline: Point[];
  centre: Point;
}

type StreetZone = Kerb & Terms & { code: string };

const ROUND_THE_CLOCK: Terms = {
  category: "RES",
  tariftext: "Po-Ne 00:00-23:59 40Kč/hod",
  maxStayMin: 180,
};
const DAYTIME: Terms = { ...ROUND_THE_CLOCK, tariftext: "Po-Pá 08:00-19:59 40Kč/hod" };
const OVERNIGHT: Terms = { ...ROUND_THE_CLOCK, tariftext: "Po-Ne 08:00-05:59 60Kč/hod" };
const MIXED: Terms = { category: "MIX", tariftext: "Po-Ne 00:00-23:59 60Kč/hod" };
const NIGHT_CAP: Terms = {
  category: "MIX",
  tariftext: "Po-Pá 08:00-19:59 50Kč/hod<br/>Po-Pá 20:00-05:59 50Kč/hod (max. 50 Kč)",
  holidayCapCzk: 40,
};
const DAY_CAP: Terms = { category: "MIX", tariftext: "Po-Pá 08:00-19:59 30Kč/hod (max. 150 Kč)" };
const VISITORS: Terms = { category: "VIS", tariftext: "Po-Ne 00:00-23:59 80Kč/hod" };

const TERMS_IN_TURN = [
  ROUND_THE_CLOCK,
  MIXED,
  DAYTIME,
  ROUND_THE_CLOCK,
  NIGHT_CAP,
  OVERNIGHT,
  VISITORS,
  ROUND_THE_CLOCK,
  DAY_CAP,
];

const LEFT = 1;
const RIGHT = -1;
const HALF_CARRIAGEWAY_M = 4;
const CLEAR_OF_JUNCTION_M = 16;
const STRIP_LENGTH_M = 130;
const ZONED_RADIUS_M = 2800;

/** The strips along one side of a street, in order. */
function kerbsOf(name: string, side: number): Kerb[] {
  const street = [...STREETS, ...AVENUES].find((candidate) => candidate.name === name);
  return edgesOf(street?.points ?? [])
    .flatMap(inPieces)
    .map((piece) => {
      const margin = CLEAR_OF_JUNCTION_M / lengthOf(piece);
      const outline = [
        beside(piece, margin, side * HALF_CARRIAGEWAY_M),
        beside(piece, 1 - margin, side * HALF_CARRIAGEWAY_M),
        beside(piece, 1 - margin, side * HALF_STREET_M),
        beside(piece, margin, side * HALF_STREET_M),
      ];
      const centre = beside(piece, 0.5, (side * (HALF_CARRIAGEWAY_M + HALF_STREET_M)) / 2);
      return { name, outline: side === LEFT ? outline : outline.reverse(), centre };
    });
}

function inPieces(edge: Edge): Edge[] {
  const count = Math.round(lengthOf(edge) / STRIP_LENGTH_M);
  return Array.from({ length: count }, (_, index) => [
    beside(edge, index / count),
    beside(edge, (index + 1) / count),
  ]);
}

function firstOn(street: string, side: number, code: string, terms: Terms): StreetZone {
  const [kerb] = kerbsOf(street, side);
  if (!kerb) throw new Error(`The sample city has no street called ${street}`);
  return { code, ...terms, ...kerb };
}

/** One zone of each kind that is worth trying, all near the opening view. */
export const NOTABLE_ZONES = {
  roundTheClock: firstOn("Pařížská", RIGHT, "P1-0101", ROUND_THE_CLOCK),
  twoHourLimit: firstOn("Železná", LEFT, "P1-0102", { ...ROUND_THE_CLOCK, maxStayMin: 120 }),
  daytimeOnly: firstOn("Jilská", LEFT, "P1-0103", DAYTIME),
  nightCap: firstOn("Dlouhá", RIGHT, "P1-0104", NIGHT_CAP),
  purpleBesideBlue: firstOn("Melantrichova", LEFT, "P1-0105", MIXED),
  blueBesidePurple: firstOn("Melantrichova", RIGHT, "P1-0106", ROUND_THE_CLOCK),
  unpriced: firstOn("Maiselova", LEFT, "P1-0107", { category: "RES", tariftext: "" }),
  visitors: firstOn("Celetná", LEFT, "P1-0108", VISITORS),
};

export function streetZones(): StreetZone[] {
  const notable = Object.values(NOTABLE_ZONES);
  const isVacant = ({ centre }: Kerb) =>
    Math.hypot(...centre) < ZONED_RADIUS_M &&
    notable.every((zone) => lengthOf([zone.centre, centre]) > 2 * HALF_STREET_M);

  const others = [
    ...STREETS.flatMap(({ name }) => [kerbsOf(name, LEFT), kerbsOf(name, RIGHT).slice(1)]),
    ...AVENUES.map(({ name }) => kerbsOf(name, RIGHT)),
  ]
    .flatMap((kerbs, turn) =>
      kerbs.map((kerb) => ({ ...(TERMS_IN_TURN[turn % TERMS_IN_TURN.length] ?? MIXED), ...kerb })),
    )
    .filter(isVacant)
    .map((zone, index) => ({ code: `P${districtAt(zone.centre)}-${1001 + index}`, ...zone }));
  return [...notable, ...others];
}
