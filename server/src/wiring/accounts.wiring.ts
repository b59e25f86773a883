import { AccessTokenService } from "../services/access-token.service";

export const accounts = { classes: { accessTokenService: AccessTokenService } };
