/** Authenticates a write. A member id is a hash of its secret, so no credential is stored. */
import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
  UnauthorizedException,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { timingSafeEqual } from 'node:crypto';
import { deriveMemberId, type MemberParams, parseMemberKey } from './ids';

const AUTHORIZATION_PATTERN = /^(\w+) +([0-9a-f]{64})$/;

function parseMemberSecret(authorization = ''): Buffer | undefined {
  const [, scheme, token] = AUTHORIZATION_PATTERN.exec(authorization) ?? [];
  return token && scheme?.toLowerCase() === 'bearer' ? Buffer.from(token, 'hex') : undefined;
}

@Injectable()
export class MemberGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    const http = context.switchToHttp();
    const request = http.getRequest<Request<MemberParams>>();
    const { roomId, memberId } = parseMemberKey(request.params);
    const secret = parseMemberSecret(request.headers.authorization);
    if (secret && timingSafeEqual(deriveMemberId(roomId, secret), memberId)) return true;

    http.getResponse<Response>().setHeader('WWW-Authenticate', 'Bearer');
    throw new UnauthorizedException('The bearer token must be the member secret of memberId');
  }
}
