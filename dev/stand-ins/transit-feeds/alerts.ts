import type { transit_realtime as Wire } from "gtfs-realtime-bindings";
import type { Timetable } from "../../../server/src/transit/timetable";

const ALERTS = [
  {
    id: "slow-traffic",
    lineCodes: ["22"],
    title: {
      cs: "Zpoždění na Malé Straně",
      en: "Delays in Malá Strana",
    },
    description: {
      cs: "Kvůli opravě kolejí projíždějí tramvaje Karmelitskou ulicí pomaleji. Počítejte s několika minutami navíc.",
      en: "Trams run slowly through Karmelitská Street while the track is repaired. Allow a few extra minutes.",
    },
  },
  {
    id: "busy-buses",
    lineCodes: ["112"],
    title: {
      cs: "Autobusy k zoo bývají plné",
      en: "Buses to the zoo are crowded",
    },
    description: {
      cs: "S kočárkem možná budete muset počkat na další spoj.",
      en: "With a pram, you may have to wait for the next bus.",
    },
  },
  {
    id: "escalator",
    stopName: "Hradčanská",
    title: {
      cs: "Hradčanská: eskalátor mimo provoz",
      en: "Hradčanská: escalator out of service",
    },
    description: {
      cs: "Jeden z eskalátorů se opravuje. Ve špičce se mohou tvořit fronty.",
      en: "One of the escalators is being repaired. Expect queues at peak times.",
    },
  },
];

const translated = (texts: Record<string, string>): Wire.ITranslatedString => ({
  translation: Object.entries(texts).map(([language, text]) => ({ language, text })),
});

/** Made-up alerts about lines and a stop that both the sample city and the real one have. */
export const serviceAlerts = ({ lines, groups }: Timetable): Wire.IFeedEntity[] =>
  ALERTS.map(({ id, lineCodes, stopName, title, description }) => ({
    id,
    alert: {
      headerText: translated(title),
      descriptionText: translated(description),
      informedEntity: [
        ...lines
          .filter(({ code }) => lineCodes?.includes(code))
          .map((line) => ({ routeId: line.id })),
        ...groups.filter(({ name }) => name === stopName).map((group) => ({ stopId: group.id })),
      ],
    },
  })).filter(({ alert }) => alert.informedEntity.length > 0);
