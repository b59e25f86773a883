import Papa from "papaparse";

interface Terms {
  price_czk?: number;
  per_minutes?: number;
  free_minutes?: number;
  day_cap_czk?: number;
  max_stay_min?: number;
}

const carPark =
  (type: string, operator: string) =>
  (name: string, lat: number, lon: number, capacity: number, terms: Terms) => ({
    code: name,
    type,
    name,
    lat,
    lon,
    capacity,
    operator,
    ...terms,
  });

const parkAndRide = carPark("pr", "tsk");
const mall = carPark("mall", "sample-centres");

const byTheDay = (crowns: number): Terms => ({ price_czk: crowns, per_minutes: 1440 });
const BY_THE_STARTED_HOUR: Terms = { price_czk: 50, per_minutes: 60 };

export const CAR_PARKS = {
  dayParkAndRide: parkAndRide("P+R Zličín", 50.0546, 14.29, 90, byTheDay(50)),
  northParkAndRide: parkAndRide("P+R Letňany", 50.1255, 14.5145, 680, byTheDay(50)),
  eastParkAndRide: parkAndRide("P+R Černý Most", 50.11, 14.579, 880, byTheDay(50)),
  innerParkAndRide: parkAndRide("P+R Holešovice", 50.1088, 14.4415, 75, byTheDay(100)),
  hourlyParkAndRide: parkAndRide("P+R Chodov", 50.032, 14.492, 700, { price_czk: 10 }),
  freeParkAndRide: parkAndRide("P+R Depo Hostivař", 50.0765, 14.517, 110, {
    price_czk: 0,
    max_stay_min: 720,
  }),
  mallWithFreeMinutes: mall("Arkády Pankrác", 50.051, 14.438, 1100, {
    ...BY_THE_STARTED_HOUR,
    free_minutes: 120,
  }),
  mallWithDayCap: mall("Nový Smíchov", 50.073, 14.402, 2000, {
    ...BY_THE_STARTED_HOUR,
    free_minutes: 60,
    day_cap_czk: 200,
  }),
  centralMall: mall("Palladium", 50.0897, 14.4298, 900, { price_czk: 70, per_minutes: 60 }),
};

const HEADER =
  "code,type,name,lat,lon,capacity,operator,price_czk,per_minutes,free_minutes,day_cap_czk,max_stay_min";

export const carParksCsv = (): string =>
  Papa.unparse(Object.values(CAR_PARKS), { columns: HEADER.split(",") });
