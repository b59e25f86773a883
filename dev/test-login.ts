import { API_BASE_PATH, type SignIn } from "@orloj/common";

export const TEST_LOGIN = { email: "driver@example.test", password: "orloj-test-drive" };

/** Registers the test driver with a car and a card, unless an earlier run already has. */
export async function seedTestLogin(apiUrl: string): Promise<void> {
  const post = (path: string, body: object, accessToken = "") =>
    fetch(apiUrl + API_BASE_PATH + path, {
      method: "POST",
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${accessToken}` },
      body: JSON.stringify(body),
    });

  const registration = await post("/auth/register", { ...TEST_LOGIN, locale: "en" });
  if (!registration.ok) return;
  const { accessToken } = (await registration.json()) as SignIn;
  await post("/vehicles", { plate: "1AB2345", description: "Škoda Octavia" }, accessToken);
  const card = { kind: "fleet", number: "7002123456781234", pin: "1234" };
  await post("/cards", { ...card, label: "CCS", purpose: "business" }, accessToken);
}
