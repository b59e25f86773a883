import { addMinutes, pragueInstant } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { registerDriver } from "../support/driver";

const backend = await backendForFile();

test("history comes newest first, in pages, filtered by state, plate and Prague's day", async () => {
  const driver = await registerDriver(backend);
  const van = await driver.addVehicle({ plate: "5XY7788" });
  const parkAt = async (date, time, request = {}) => {
    await backend.clock.moveTo(pragueInstant(date, time));
    return (await driver.park(request)).id;
  };
  const monday = await parkAt("2027-01-11", "10:00");
  const overnight = await parkAt("2027-01-11", "23:30", { vehicleId: van.id });
  const tuesday = await parkAt("2027-01-12", "00:15");
  const running = await parkAt("2027-01-13", "09:00");
  const strangers = await (await registerDriver(backend)).park();
  const listed = async (query) => (await driver.get(`/sessions?${query}`)).body.map(({ id }) => id);

  expect(await listed("limit=3")).toEqual([running, tuesday, overnight]);
  expect(await listed(`limit=3&before=${overnight}`)).toEqual([monday]);
  expect(await listed(`before=${strangers.id}`)).toEqual([]);
  expect(await listed("state=live")).toEqual([running]);
  expect(await listed("state=past")).toEqual([tuesday, overnight, monday]);
  expect(await listed("plate=5xy%2077")).toEqual([overnight]);
  expect(await listed("plate=%25")).toEqual([]);
  expect(await listed("date=2027-01-11")).toEqual([overnight, monday]);
  expect(await listed("date=2027-01-12")).toEqual([tuesday, overnight]);
  expect(await listed("date=2027-01-12&plate=1AB2345&state=past")).toEqual([tuesday]);
  expect((await driver.get("/sessions?date=2027-02-30")).body.field).toBe("date");
});

test("a note stays as it was typed until it is removed, and only its owner can write it", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  const write = (note, as = driver) => as.patch(`/sessions/${session.id}`, { note });

  await write(" =1+1; 'Žďár' ");
  expect((await write("mine", await backend.register())).status).toBe(404);
  expect((await write("x".repeat(201))).status).toBe(400);
  expect((await driver.end(session)).body.note).toBe("=1+1; 'Žďár'");
  expect((await write("")).body).not.toHaveProperty("note");
});

describe("alerts", () => {
  const planned = ({ startAt }, minutesByKind) =>
    Object.entries(minutesByKind).map(([kind, minutes]) => ({
      kind,
      sendAt: addMinutes(startAt, minutes).toISOString(),
    }));

  test("are planned ahead, moved by an extension and dropped by ending", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park({ minutes: 15 });
    expect(session.notifications).toMatchObject(planned(session, { expiry: 5, ended: 15 }));

    await backend.clock.advance(6);
    expect((await driver.session(session.id)).notifications).toMatchObject([
      { sent: true },
      { sent: false },
    ]);
    const { notifications } = (await driver.extend(session)).body;
    expect(notifications).toMatchObject(planned(session, { expiry: 20, ended: 30 }));
    expect(notifications[0].sent).toBe(false);

    expect((await driver.end(session)).body.notifications).toEqual([]);
  });

  test("follow a change of preferences, and none is planned for a time already past", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park({ minutes: 15 });

    for (const [preferences, expected] of [
      [{ expiryLeadMin: 5 }, { expiry: 10, ended: 15 }],
      [{ expiryLeadMin: 15 }, { ended: 15 }],
      [{ expiryLeadMin: 10, notifyEnded: false }, { expiry: 5 }],
      [{ notifyExpiry: false }, {}],
    ]) {
      await driver.patch("/me", preferences);
      expect((await driver.session(session.id)).notifications).toMatchObject(
        planned(session, expected),
      );
    }
  });
});
