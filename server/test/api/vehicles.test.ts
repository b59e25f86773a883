import { API_BASE_PATH, MAX_VEHICLES } from "@orloj/common";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { picture } from "../support/picture";

const backend = await backendForFile();

async function driverWithCar() {
  const driver = await backend.register();
  const { body: car } = await driver.post("/vehicles", { plate: "1AB2345", description: "Fabia" });
  return { driver, car, path: `/vehicles/${car.id}` };
}

describe("plates", () => {
  test("are stored in upper case without spaces, once for each user", async () => {
    const [driver, neighbour] = [await backend.register(), await backend.register()];
    expect(
      await driver.post("/vehicles", { plate: "1ab 2345", description: "Škoda" }),
    ).toMatchObject({
      status: 201,
      body: { plate: "1AB2345", description: "Škoda", photoUrl: null, lastUsedAt: null },
    });
    expect(await driver.post("/vehicles", { plate: "1Ab\u00a02345" })).toMatchObject({
      status: 409,
      body: { code: "PLATE_TAKEN", field: "plate" },
    });
    expect((await neighbour.post("/vehicles", { plate: "1AB2345" })).status).toBe(201);
  });

  test("outside 2 to 10 letters and digits are refused", async () => {
    const driver = await backend.register();
    for (const plate of ["", "A", "12345678901", "1ČB2345", "AB_12", "ßß", 12345, undefined]) {
      expect(await driver.post("/vehicles", { plate })).toMatchObject({
        status: 400,
        body: { code: "PLATE_INVALID", field: "plate" },
      });
    }
    expect((await driver.get("/vehicles")).body).toEqual([]);
  });

  test("follow the same rules when edited", async () => {
    const { driver, path } = await driverWithCar();
    await driver.post("/vehicles", { plate: "EL123AB" });
    expect((await driver.patch(path, { plate: "el1 23ab" })).status).toBe(409);
    expect((await driver.patch(path, { plate: "9s9\u00a00001" })).body).toMatchObject({
      plate: "9S90001",
      description: "Fabia",
    });
  });
});

test("a description can be cleared", async () => {
  const { driver, path } = await driverWithCar();
  const { body } = await driver.patch(path, { description: " " });
  expect(body).toMatchObject({ plate: "1AB2345", description: null });
});

test("a deleted vehicle is gone, and its plate can be saved again", async () => {
  const { driver, path } = await driverWithCar();
  expect((await driver.delete(path)).status).toBe(204);
  expect((await driver.delete(path)).status).toBe(404);
  expect((await driver.post("/vehicles", { plate: "1AB2345" })).status).toBe(201);
});

test("the limit on vehicles holds for requests that come together", async () => {
  const driver = await backend.register();
  const plates = Array.from({ length: MAX_VEHICLES + 3 }, (_, index) => `CAR${index}`);
  const answers = await Promise.all(plates.map((plate) => driver.post("/vehicles", { plate })));
  expect(answers.filter(({ body }) => body.code === "TOO_MANY_VEHICLES")).toHaveLength(3);
});

describe("a photo", () => {
  const upload = (driver, path, bytes) =>
    driver.put(`${path}/photo`, { base64: bytes.toString("base64") });

  test("is turned upright, shrunk and stripped of its metadata", async () => {
    const { driver, path } = await driverWithCar();
    const shot = await picture(2400, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "50/1 5/1 0/1" } })
      .jpeg()
      .toBuffer();
    const { photoUrl } = (await upload(driver, path, shot)).body;

    const stored = await driver.get(photoUrl.replace(API_BASE_PATH, ""));
    const { format, width, height, exif } = await sharp(stored.body).metadata();
    expect({ format, width, height, exif }).toEqual({ format: "jpeg", width: 480, height: 960 });
    expect(stored.headers.get("Cache-Control")).toBe("no-store");
  });

  test("gets a new address when replaced, and can be removed", async () => {
    const { driver, path } = await driverWithCar();
    const first = await upload(driver, path, await picture(40, 30).png().toBuffer());
    const second = await upload(driver, path, await picture(40, 30).webp().toBuffer());
    expect([first.status, second.status]).toEqual([200, 200]);
    expect(second.body.photoUrl).not.toBe(first.body.photoUrl);

    expect((await driver.delete(`${path}/photo`)).body.photoUrl).toBeNull();
    expect((await driver.get(`${path}/photo`)).status).toBe(404);
  });

  test("that is no JPEG, PNG or WebP is refused, and the old one stays", async () => {
    const { driver, path } = await driverWithCar();
    const good = await picture(400, 300).jpeg().toBuffer();
    const { body: before } = await upload(driver, path, good);

    for (const bad of [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      await picture(9, 9).tiff().toBuffer(),
      good.subarray(0, good.length / 2),
      Buffer.from("not a picture"),
    ]) {
      expect((await upload(driver, path, bad)).body.code).toBe("PHOTO_UNREADABLE");
    }
    expect((await upload(driver, path, Buffer.alloc(3_000_000))).status).toBe(413);
    expect((await driver.get("/vehicles")).body).toEqual([before]);
  });
});
