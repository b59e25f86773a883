import type { Request } from "express";

export const fromClient = (request: Request) => ({ clientAddress: request.ip ?? "" });
