const dark = {
  land: "#191b20",
  green: "#182620",
  water: "#13243a",
  building: "#202228",
  buildingEdge: "#272a31",
  street: "#30333c",
  road: "#3a3e49",
  streetEdge: "#191b20",
  rail: "#505561",
  streetName: "#a3a9b4",
  districtName: "#b4bac5",
  /** Around text, and the ring of a pin. */
  halo: "#191b20",
  zoneBlue: "#3b82f6",
  zonePurple: "#b268f8",
  zoneOrange: "#f97316",
  // A pin carries a white icon, so it is as deep by night as by day.
  carPark: "#5e6ad2",
  bike: "#0f766e",
  car: "#be185d",
  charger: "#4d7c0f",
  unavailable: "#6b7280",
  cluster: "#5b6a82",
  onPin: "#ffffff",
};

export type MapColours = typeof dark;

const light: MapColours = {
  ...dark,
  land: "#f1f2f5",
  green: "#dbebd9",
  water: "#c3dbf1",
  building: "#e6e7ec",
  buildingEdge: "#dcdee5",
  street: "#ffffff",
  road: "#ffffff",
  streetEdge: "#d9dce4",
  rail: "#b9bfcb",
  streetName: "#5b6472",
  districtName: "#4b5563",
  halo: "#ffffff",
  zoneBlue: "#2563eb",
  zonePurple: "#9333ea",
  zoneOrange: "#ea580c",
};

export const mapColours = { dark, light };
