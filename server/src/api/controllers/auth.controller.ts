import type { AuthService } from "../../services/auth.service";
import type { SignInService } from "../../services/sign-in.service";
import { fromClient } from "../middleware/client-address";
import type { Handler } from "../route";

interface Dependencies {
  authService: AuthService;
  signInService: SignInService;
}

export class AuthController {
  readonly #auth;
  readonly #signIns;

  constructor({ authService, signInService }: Dependencies) {
    this.#auth = authService;
    this.#signIns = signInService;
  }

  register: Handler<"POST /auth/register"> = ({ body }, { request }) =>
    this.#auth.register({ ...body, ...fromClient(request) });

  logIn: Handler<"POST /auth/login"> = ({ body }, { request }) =>
    this.#auth.logIn({ ...body, ...fromClient(request) });

  refresh: Handler<"POST /auth/refresh"> = ({ body }) => this.#signIns.refresh(body);

  logOut: Handler<"POST /auth/logout"> = async ({ body }) => {
    await this.#signIns.end(body);
  };

  changePassword: Handler<"PUT /me/password"> = async ({ userId, signInId, body }, { request }) => {
    await this.#auth.changePassword({ userId, signInId, ...body, ...fromClient(request) });
  };
}
