import { randomInt, randomUUID } from "node:crypto";
import { SAMPLE_ZONES } from "../../../dev/sample-city/parking";

export { TEST_CARDS } from "../../../dev/stand-ins/money/bank";

function bodyOf({ status, body }) {
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Ends in 1234. Tries are limited for each number, so no two tests share one. */
export const newFleetNumber = () => `7002${randomInt(1e7, 1e8)}1234`;

/** Submits a form on one of the gateway's pages, without following it back to the app. */
export const submitGatewayPage = (url, fields) =>
  fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });

/**
 * A signed-in user with a vehicle and a fleet card. `start`, `extend` and `end` give the API's whole
 * answer; the others give the record and throw on a refusal. Parking defaults to an hour at 40 Kč.
 */
export async function registerDriver(backend, options = {}) {
  const { plate = "1AB2345", card: cardDetails, ...account } = options;
  const user = await backend.register(account);

  const addVehicle = async (details) => bodyOf(await user.post("/vehicles", details));
  const addCard = async (details = {}) => {
    const usual = {
      kind: "fleet",
      number: newFleetNumber(),
      pin: "1234",
      label: "CCS",
      purpose: "private",
    };
    return bodyOf(await user.post("/cards", { ...usual, ...details }));
  };
  const vehicle = await addVehicle({ plate });
  const card = await addCard(cardDetails);

  const start = (body = {}, key = randomUUID()) => {
    const zoneCode = SAMPLE_ZONES.roundTheClock.code;
    const usual = { zoneCode, vehicleId: vehicle.id, cardId: card.id, minutes: 60 };
    return user.post("/sessions", { ...usual, ...body }, { "Idempotency-Key": key });
  };

  return {
    ...user,
    vehicle,
    card,
    addVehicle,
    addCard,
    start,
    park: async (body = {}) => bodyOf(await start(body)),
    extend: ({ id }, body = {}, key = randomUUID()) =>
      user.post(`/sessions/${id}/extend`, { minutes: 15, ...body }, { "Idempotency-Key": key }),
    end: ({ id }) => user.post(`/sessions/${id}/end`),
    session: async (id) => bodyOf(await user.get(`/sessions/${id}`)),
  };
}
