export const vehicles = {
  title: "Vehicles",
  add: "Add vehicle",
  edit: "Edit vehicle",
  empty: "No vehicles yet",
  emptyHint: "Save your number plate once, and it's ready whenever you park.",
  swipeHint: "Swipe a vehicle left to delete it.",
  plate: {
    label: "Number plate",
    hint: "Czech or foreign, such as 1AB2345. Parking is checked by the plate, so copy it exactly.",
    letterO: "Czech plates have no letter O. Did you mean {{plate}}, with a zero?",
    use: "Use {{plate}}",
  },
  description: { label: "Description (optional)", example: "Blue Octavia" },
  photo: {
    title: "Photo (optional)",
    label: "Photo of the vehicle",
    camera: "Camera",
    gallery: "Gallery",
    remove: "Remove photo",
    denied:
      "Orloj isn't allowed to use the camera. You can still save the vehicle without a photo.",
    unreadable: "We couldn't get that photo. Try another, or save the vehicle without one.",
    notSaved: "The vehicle is saved, but its photo isn't. {{reason}}",
  },
  deletion: {
    button: "Delete vehicle",
    effect: "Running parking goes on, and past parking keeps the plate.",
    failed: "The vehicle wasn't deleted",
  },
};
