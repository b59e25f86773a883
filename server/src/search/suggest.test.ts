import { CITY_CENTRE } from "@orloj/common";
import { expect, test } from "vitest";
import { zoneFeature, zoneLayer } from "../../test/support/city-files";
import { tinyTimetable } from "../../test/support/tiny-feed";
import { readPlaces } from "../feeds/city/places";
import { readStreetZones } from "../feeds/city/street-zones";
import { addressSource } from "./address-source";
import { listedSource, stopSource, zoneSource } from "./sources";
import { suggest } from "./suggest";

const list = readPlaces(`name,name_en,kind,lat,lon,district,min_zoom
Anděl,,hotel,50.086,14.42,Praha 1,16
Anděl,,station,50.0703,14.404,Praha 5,12
Můstek,,station,50.083,14.424,Praha 1,13
I. P. Pavlova,,station,50.075,14.43,Praha 2,13
Náměstí Míru,,station,50.075,14.438,Praha 2,13
Karlův most,Charles Bridge,attraction,50.086,14.411,Praha 1,13
Charles Bridge Hostel,,hostel,50.087,14.42,Praha 1,17
Staroměstské náměstí,,street,50.0875,14.421,Praha 1,
Old Town Square Hotel,,hotel,50.087,14.421,Praha 1,16
Večerka,,supermarket,50.09,14.42,Praha 1,15
Večerka,,supermarket,50.03,14.52,Praha 11,15
Vinohradská,,street,50.077,14.45,Praha 2,
Vinohradská 12/90,,address,50.078,14.434,Praha 2,
Vinohradská 500/121,,address,50.078,14.434,Praha 2,
Vinohradská 1409/12,,address,50.078,14.435,Praha 2,
Vinohradská 77/12a,,address,50.078,14.436,Praha 2,
Polní 5,,address,50.08,14.42,Praha 1,
Polní 5,,address,50.03,14.52,Praha 11,
28. října 300/7,,address,50.083,14.422,Praha 1,`);

const timetable = tinyTimetable({
  stops: [{ stop_id: "A", stop_name: "Anděl", stop_lat: 50.071, stop_lon: 14.404 }],
  trips: [
    {
      trip_id: "1",
      calls: [
        ["A", "08:00"],
        ["B", "08:05"],
      ],
    },
  ],
});
const { zones } = readStreetZones(
  zoneLayer(...["P4-0108", "P4-0109", "P10-0314"].map((code) => zoneFeature({ code }))),
);
const sources = [
  stopSource(timetable),
  zoneSource(zones),
  listedSource(list),
  addressSource(list.streets),
];

const find = (typed, near = CITY_CENTRE) => suggest(sources, { typed, near, limit: 10 });
const namesFor = (typed) => find(typed).map(({ name }) => name);

test.each([
  ["andel", "Anděl"],
  ["MUSTEK", "Můstek"],
  ["ip pavlova", "I. P. Pavlova"],
  ["I.P.Pavlova", "I. P. Pavlova"],
  ["nam miru", "Náměstí Míru"],
  ["mirak", "Náměstí Míru"],
  ["old town square", "Staroměstské náměstí"],
  ["míru nám.", "Náměstí Míru"],
  ["Charles Bridge", "Karlův most"],
  ["vinohr", "Vinohradská"],
  ["vinohradska 12", "Vinohradská 1409/12"],
  ["vinohradska 1409", "Vinohradská 1409/12"],
  ["12 Vinohradska", "Vinohradská 1409/12"],
  ["vinohradksa 12", "Vinohradská 1409/12"],
  ["vinohradska 12A", "Vinohradská 77/12a"],
  ["Vinohradská 1409/12, 120 00 Praha 2", "Vinohradská 1409/12"],
  ["28 rijna 7", "28. října 300/7"],
])("%j finds %s first", (typed, name) => {
  expect(namesFor(typed)[0]).toBe(name);
});

test.each(["nustek", "mostek", "mstek", "ustek", "musstek", "mutsek", "umstek", "mustke"])(
  "the one typo in %j is forgiven",
  (typed) => {
    expect(namesFor(typed)[0]).toBe("Můstek");
  },
);

test.each(["mostak", "karluf mozt", "", " ?! "])("%j finds nothing", (typed) => {
  expect(find(typed)).toEqual([]);
});

test("a stop stands for its station, ahead of a nearer but lesser place", () => {
  expect(find("andel")).toMatchObject([{ kind: "stop", stopId: "A" }, { kind: "hotel" }]);
});

test("a stop with a metro's traffic comes before the quarter of its name", () => {
  const quarter = { name: "Palmovka", ...CITY_CENTRE, kind: "macrohood", minZoom: 11 };
  const stop = { ...quarter, id: "P", lines: [], callCount: 1000 };
  const both = [listedSource({ places: [quarter], streets: [] }), stopSource({ groups: [stop] })];
  const found = suggest(both, { typed: "palmovka", near: CITY_CENTRE, limit: 10 });
  expect(found.map(({ kind }) => kind)).toEqual(["stop", "macrohood"]);
});

test("of two equal places the nearer comes first, unless a district is named", () => {
  expect(find("vecerka")[0].district).toBe("Praha 1");
  expect(find("vecerka", { lat: 50.03, lon: 14.5 })[0].district).toBe("Praha 11");
  expect(find("Polní 5, Praha 11")[0].district).toBe("Praha 11");
});

test("a zone is found by its code or the start of it, and never by a similar code", () => {
  expect(namesFor("p4 0108")).toEqual(["P4-0108"]);
  expect(namesFor("p4 01")).toEqual(["P4-0108", "P4-0109"]);
  expect(namesFor("p1 0314")).toEqual([]);
  expect(namesFor("p4 0107")).toEqual([]);
});
