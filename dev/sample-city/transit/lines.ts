import type { LatLon } from "@orloj/common";
import { METRO_A, METRO_B, METRO_C, STREET_STOPS } from "./stops";

export interface SampleStop extends LatLon {
  name: string;
}

export interface SampleLine {
  code: string;
  mode: "metro" | "tram" | "bus";
  colour: string;
  stops: SampleStop[];
  everyMin: number;
  /** When trips set out, in hours of the service day. The night belongs to the day before. */
  hours: [from: number, until: number];
}

const DAY: SampleLine["hours"] = [4.5, 24.25];
const NIGHT: SampleLine["hours"] = [24, 28.75];
const ROUND_THE_CLOCK: SampleLine["hours"] = [4, 28];

export const runsAtNight = ({ hours }: Pick<SampleLine, "hours">): boolean => hours === NIGHT;

const metro = (code: string, colour: string, stations: Map<string, LatLon>): SampleLine => ({
  code,
  mode: "metro",
  colour,
  stops: [...stations].map(([name, position]) => ({ name, ...position })),
  everyMin: 6,
  hours: DAY,
});

const along = (route: string): SampleStop[] =>
  route.split(/,\s+/).map((name) => {
    const position = STREET_STOPS.get(name);
    if (!position) throw new Error(`The sample city has no stop called ${name}`);
    return { name, ...position };
  });

const tram = (code: string, route: string, everyMin = 10, hours = DAY): SampleLine => ({
  code,
  mode: "tram",
  colour: runsAtNight({ hours }) ? "1F2A44" : "7A0603",
  stops: along(route),
  everyMin,
  hours,
});

const bus = (code: string, route: string): SampleLine => ({
  code,
  mode: "bus",
  colour: "007DA8",
  stops: along(route),
  everyMin: 15,
  hours: DAY,
});

const LESSER_TOWN = "Malostranská, Malostranské náměstí, Hellichova, Újezd";
const LETNA = "Dejvická, Hradčanská, Sparta, Letenské náměstí, Strossmayerovo náměstí";
const KARLIN = "Bílá labuť, Florenc, Karlínské náměstí, Křižíkova, Invalidovna, Palmovka";
const NEW_TOWN = "Lazarská, Vodičkova, Václavské náměstí, Jindřišská";
const ZIZKOV = "Hlavní nádraží, Husinecká, Lipanská, Olšanské náměstí, Flora, Želivského";
const CASTLE_TO_VRSOVICE = `${LESSER_TOWN}, Národní divadlo, Národní třída, Karlovo náměstí,
  Štěpánská, I. P. Pavlova, Náměstí Míru, Jana Masaryka, Krymská, Vršovické náměstí, Slavia,
  Kubánské náměstí, Strašnická`;

export const LINES: SampleLine[] = [
  metro("A", "00A562", METRO_A),
  metro("B", "F8B322", METRO_B),
  metro("C", "CF003D", METRO_C),
  tram(
    "3",
    `Podolská vodárna, Výtoň, Palackého náměstí, Karlovo náměstí, ${NEW_TOWN}, Masarykovo nádraží,
    ${KARLIN}`,
  ),
  tram(
    "8",
    `Nádraží Veleslavín, Sídliště Červený Vrch, ${LETNA}, Dlouhá třída, Náměstí Republiky,
    ${KARLIN}`,
  ),
  tram(
    "9",
    `Klamovka, Bertramka, Anděl, Švandovo divadlo, Újezd, Národní divadlo, Národní třída,
    ${NEW_TOWN}, ${ZIZKOV}`,
  ),
  tram(
    "11",
    `Náměstí Bratří Synků, I. P. Pavlova, Muzeum, Italská, Vinohradská tržnice, Jiřího z Poděbrad,
    Flora, Želivského`,
  ),
  tram(
    "12",
    `Ortenovo náměstí, Dělnická, Pražská tržnice, Vltavská, Strossmayerovo náměstí,
    Letenské náměstí, Sparta, ${LESSER_TOWN}, Švandovo divadlo, Anděl, Na Knížecí,
    Smíchovské nádraží`,
  ),
  tram(
    "17",
    `Podolská vodárna, Výtoň, Palackého náměstí, Jiráskovo náměstí, Národní divadlo, Karlovy lázně,
    Staroměstská, Právnická fakulta, Čechův most, Strossmayerovo náměstí, Výstaviště,
    Nádraží Holešovice, Trojská`,
  ),
  tram(
    "18",
    `Dejvická, Hradčanská, Malostranská, Staroměstská, Karlovy lázně, Národní divadlo,
    Národní třída, Karlovo náměstí, Botanická zahrada, Albertov, Svatoplukova,
    Náměstí Bratří Synků`,
  ),
  tram("22", CASTLE_TO_VRSOVICE),
  // No real tram crosses Old Town Square. This one does, so that one is in view as the map opens.
  tram(
    "23",
    `Malostranská, Čechův most, Právnická fakulta, Pařížská, Staroměstské náměstí, Celetná,
    Náměstí Republiky`,
    1,
    ROUND_THE_CLOCK,
  ),
  tram("26", `${LETNA}, Dlouhá třída, Náměstí Republiky, Masarykovo nádraží, ${ZIZKOV}`),
  tram(
    "94",
    `Smíchovské nádraží, Na Knížecí, Anděl, Zborovská, Palackého náměstí, Karlovo náměstí,
    ${NEW_TOWN}, Masarykovo nádraží, ${KARLIN}`,
    20,
    NIGHT,
  ),
  tram("97", `Dejvická, Hradčanská, ${CASTLE_TO_VRSOVICE}`, 20, NIGHT),
  bus("112", "Nádraží Holešovice, Trojská, Zoologická zahrada"),
  bus("119", "Nádraží Veleslavín, Divoká Šárka, Terminál 3, Letiště"),
  bus("135", "Florenc, Hlavní nádraží, Italská, Náměstí Míru, Orionka, Slavia, Nádraží Vršovice"),
  bus(
    "194",
    `Malostranské náměstí, Malostranská, Staroměstská, Mariánské náměstí, Pařížská,
    Nemocnice Na Františku, Dlouhá třída, Florenc`,
  ),
];
