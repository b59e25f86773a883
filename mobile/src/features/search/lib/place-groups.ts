import type { IconName } from "@/components/icon";

/** The kinds of the imported list, which are OpenStreetMap's, under the names that the app shows. */
const GROUPS = {
  stop: { icon: "bus-outline", kinds: "stop bus_station ferry_terminal" },
  station: { icon: "train-outline", kinds: "station halt" },
  airport: { icon: "airplane-outline", kinds: "aerodrome terminal" },
  street: { icon: "trail-sign-outline", kinds: "street pedestrian" },
  address: { icon: "location-outline", kinds: "address" },
  area: { icon: "map-outline", kinds: "locality neighbourhood macrohood" },
  sight: {
    icon: "camera-outline",
    kinds: "attraction castle city_gate monument tower viewpoint monastery",
  },
  worship: { icon: "business-outline", kinds: "place_of_worship" },
  museum: { icon: "color-palette-outline", kinds: "museum gallery" },
  venue: {
    icon: "ticket-outline",
    kinds:
      "theatre cinema concert_hall arts_centre events_venue conference_centre exhibition_centre planetarium",
  },
  park: { icon: "leaf-outline", kinds: "park garden nature_reserve" },
  cemetery: { icon: "flower-outline", kinds: "cemetery" },
  zoo: { icon: "paw-outline", kinds: "zoo" },
  leisure: {
    icon: "football-outline",
    kinds: "sports_centre stadium swimming_pool ice_rink water_park theme_park",
  },
  food: { icon: "restaurant-outline", kinds: "restaurant cafe pub" },
  shop: { icon: "bag-handle-outline", kinds: "mall supermarket department_store marketplace" },
  lodging: { icon: "bed-outline", kinds: "hotel hostel" },
  school: { icon: "school-outline", kinds: "school college university" },
  library: { icon: "library-outline", kinds: "library" },
  hospital: { icon: "medkit-outline", kinds: "hospital" },
  office: { icon: "business-outline", kinds: "townhall courthouse" },
  post: { icon: "mail-outline", kinds: "post_office" },
  other: { icon: "location-outline", kinds: "" },
} satisfies Record<string, { icon: IconName; kinds: string }>;

type PlaceGroup = keyof typeof GROUPS;

export function groupOf(kind: string): { name: PlaceGroup; icon: IconName } {
  const names = Object.keys(GROUPS) as PlaceGroup[];
  const name = names.find((group) => GROUPS[group].kinds.split(" ").includes(kind)) ?? "other";
  return { name, icon: GROUPS[name].icon };
}
