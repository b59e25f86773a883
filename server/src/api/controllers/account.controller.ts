import type { AccountService } from "../../services/account.service";
import type { Handler } from "../route";

export class AccountController {
  readonly #accounts;

  constructor({ accountService }: { accountService: AccountService }) {
    this.#accounts = accountService;
  }

  show: Handler<"GET /me"> = ({ userId }) => this.#accounts.get({ userId });

  update: Handler<"PATCH /me"> = ({ userId, body }) =>
    this.#accounts.update({ userId, changes: body });
}
