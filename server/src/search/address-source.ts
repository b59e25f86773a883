import { searchWords } from "@orloj/common";
import { NameIndex } from "./name-index";
import type { House, StreetAddresses } from "./place-list";
import type { PlaceSource } from "./place-source";

const NUMBERS = "(?<numbers>\\d+(?: ?/ ?\\d*)?[a-z]?)";
const NUMBER_LAST = new RegExp(`^(?<street>\\P{L}*\\p{L}.*?)[ ,]*${NUMBERS}[ ,]*$`, "iu");
const NUMBER_FIRST = new RegExp(`^${NUMBERS}[ ,]+(?<street>.+)$`, "iu");

const POINTS = { streetNumber: 3, registerNumber: 2.5, begun: 0.5 };
const MOST_STREETS_OPENED = 40;

/** Houses, by their street and either or both of their numbers. */
export function addressSource(streets: StreetAddresses[]): PlaceSource {
  const index = new NameIndex(streets, ({ street }) => [street]);

  return ({ text }, ranking) => {
    const parts = (NUMBER_LAST.exec(text) ?? NUMBER_FIRST.exec(text))?.groups;
    if (!parts) return;
    const typed = parts.numbers!.replaceAll(" ", "").toLowerCase();

    const matches: (StreetAddresses & { fit: number })[] = [];
    index.forEachMatch(searchWords(parts.street!), (street, fit) =>
      matches.push({ ...street, fit }),
    );
    matches.sort((a, b) => b.fit - a.fit);

    for (const { street, district, houses, fit } of matches.slice(0, MOST_STREETS_OPENED)) {
      if (!ranking.couldTake(fit + POINTS.streetNumber, district)) continue;
      for (const [numbers, lat, lon] of JSON.parse(houses) as House[]) {
        const points = pointsFor(numbers, typed);
        if (points === undefined) continue;
        const name = `${street} ${numbers}`;
        const place = { name, kind: "address", lat, lon, district: district ?? undefined };
        ranking.offer(place, fit + points);
      }
    }
  };
}

function pointsFor(numbers: string, typed: string): number | undefined {
  const streetNumber = numbers.slice(numbers.indexOf("/") + 1);
  if (streetNumber === typed || numbers === typed) return POINTS.streetNumber;
  if (numbers.startsWith(`${typed}/`)) return POINTS.registerNumber;
  if (streetNumber.startsWith(typed)) return POINTS.begun;
  // One or two digits are a street number: they begin too many register numbers to mean one.
  return typed.length > 2 && numbers.startsWith(typed) ? POINTS.begun : undefined;
}
