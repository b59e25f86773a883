import { AccountController } from "../api/controllers/account.controller";
import { AuthController } from "../api/controllers/auth.controller";
import { LinkController } from "../api/controllers/link.controller";
import { accountRouter } from "../api/routers/account.router";
import { authRouter } from "../api/routers/auth.router";
import { linkRouter } from "../api/routers/link.router";
import { signInJob } from "../jobs/sign-in.job";
import { SignInLinkRepository } from "../repositories/sign-in-link.repository";
import { SignInRepository } from "../repositories/sign-in.repository";
import { UserRepository } from "../repositories/user.repository";
import { AccessTokenService } from "../services/access-token.service";
import { AccountDeletionService } from "../services/account-deletion.service";
import { AccountExportService } from "../services/account-export.service";
import { AccountService } from "../services/account.service";
import { AuthService } from "../services/auth.service";
import { LinkDeliveryService, SEND_LINK } from "../services/link-delivery.service";
import { LinkRedemptionService } from "../services/link-redemption.service";
import { PasswordService } from "../services/password.service";
import { SignInService } from "../services/sign-in.service";

export const accounts = {
  classes: {
    userRepository: UserRepository,
    signInRepository: SignInRepository,
    signInLinkRepository: SignInLinkRepository,
    accessTokenService: AccessTokenService,
    signInService: SignInService,
    passwordService: PasswordService,
    authService: AuthService,
    linkDeliveryService: LinkDeliveryService,
    linkRedemptionService: LinkRedemptionService,
    accountService: AccountService,
    accountExportService: AccountExportService,
    accountDeletionService: AccountDeletionService,
    authController: AuthController,
    linkController: LinkController,
    accountController: AccountController,
  },
  routers: [authRouter, linkRouter, accountRouter],
  queues: [SEND_LINK],
  jobs: [signInJob],
};
