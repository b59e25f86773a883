import { AccountController } from "../api/controllers/account.controller";
import { AuthController } from "../api/controllers/auth.controller";
import { accountRouter } from "../api/routers/account.router";
import { authRouter } from "../api/routers/auth.router";
import { SignInRepository } from "../repositories/sign-in.repository";
import { UserRepository } from "../repositories/user.repository";
import { AccessTokenService } from "../services/access-token.service";
import { AccountService } from "../services/account.service";
import { AuthService } from "../services/auth.service";
import { PasswordService } from "../services/password.service";
import { SignInService } from "../services/sign-in.service";

export const accounts = {
  classes: {
    userRepository: UserRepository,
    signInRepository: SignInRepository,
    accessTokenService: AccessTokenService,
    signInService: SignInService,
    passwordService: PasswordService,
    authService: AuthService,
    accountService: AccountService,
    authController: AuthController,
    accountController: AccountController,
  },
  routers: [authRouter, accountRouter],
};
