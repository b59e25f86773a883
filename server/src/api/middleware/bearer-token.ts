import type { Request } from "express";
import { Unauthenticated } from "../../error/app.error";

export function bearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new Unauthenticated();
  return token;
}
