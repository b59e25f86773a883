import type { AccountDeletionService } from "../../services/account-deletion.service";
import type { AccountExportService } from "../../services/account-export.service";
import type { AccountService } from "../../services/account.service";
import { FileReply, type Handler } from "../route";

interface Dependencies {
  accountService: AccountService;
  accountExportService: AccountExportService;
  accountDeletionService: AccountDeletionService;
}

export class AccountController {
  readonly #accounts;
  readonly #exports;
  readonly #deletions;

  constructor({ accountService, accountExportService, accountDeletionService }: Dependencies) {
    this.#accounts = accountService;
    this.#exports = accountExportService;
    this.#deletions = accountDeletionService;
  }

  show: Handler<"GET /me"> = ({ userId }) => this.#accounts.get({ userId });

  update: Handler<"PATCH /me"> = ({ userId, body }) =>
    this.#accounts.update({ userId, changes: body });

  export: Handler<"GET /me/export"> = async ({ userId }) =>
    new FileReply({
      filename: "orloj-data.zip",
      contentType: "application/zip",
      content: await this.#exports.archive({ userId }),
    });

  remove: Handler<"DELETE /me"> = ({ userId }) => this.#deletions.remove({ userId });
}
