/** The three room routes. */
import {
  ConflictException,
  Controller,
  Delete,
  ForbiddenException,
  Get,
  GoneException,
  HttpCode,
  HttpStatus,
  NotFoundException,
  Put,
  Req,
  Res,
  UseGuards,
} from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiHeader,
  ApiOperation,
  ApiParam,
  ApiResponse,
  ApiTags,
} from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { ApiRateLimitResponse } from '../common/openapi';
import { ENVELOPE_CONTENT_TYPE, readEnvelope } from './envelope';
import { ID_SCHEMA, type MemberParams, parseId, parseMemberKey } from './ids';
import { MemberGuard } from './member.guard';
import { RoomDto } from './room.dto';
import { MAX_MEMBERS, RoomsService } from './rooms.service';

const ROOM_NOT_FOUND = 'The room has no live blob';
const ROOM_FULL = `The room has ${MAX_MEMBERS} members`;
const STALE_SEQUENCE = 'The sequence number is not above the stored one';
const MEMBER_LEFT = 'This member has left the room';
const UNAUTHORIZED = 'No token, or one that does not give memberId';
const ETAG_HEADER = { ETag: { schema: { type: 'string' } } };

@ApiTags('Rooms')
@ApiParam({ name: 'roomId', schema: ID_SCHEMA })
@ApiRateLimitResponse()
@ApiResponse({ status: 503, description: 'The database is unavailable' })
@Controller('v1/rooms/:roomId')
export class RoomsController {
  constructor(private readonly rooms: RoomsService) {}

  @Get()
  @ApiOperation({ summary: 'Fetch the live blobs of a room' })
  @ApiHeader({ name: 'If-None-Match', required: false })
  @ApiResponse({ status: 200, description: 'The blobs', type: RoomDto, headers: ETAG_HEADER })
  @ApiResponse({ status: 304, description: 'If-None-Match matches', headers: ETAG_HEADER })
  @ApiResponse({ status: 400, description: 'Malformed id' })
  @ApiResponse({ status: 404, description: ROOM_NOT_FOUND })
  async getBlobs(
    @Req() request: Request<{ roomId: string }>,
    @Res() response: Response,
  ): Promise<void> {
    const roomId = parseId('roomId', request.params.roomId);
    const result = await this.rooms.fetchRoom(roomId, request.headers['if-none-match']);
    if (result.status === 'not-found') throw new NotFoundException(ROOM_NOT_FOUND);

    // No HTTP cache may keep a blob after its member has left.
    response.set({ ETag: result.etag, 'Cache-Control': 'no-store' });
    if (result.status === 'not-modified') response.status(HttpStatus.NOT_MODIFIED).end();
    else response.json(result.room);
  }

  @Put('members/:memberId')
  @UseGuards(MemberGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Store a member's blob; the first upload joins the room" })
  @ApiBearerAuth()
  @ApiParam({ name: 'memberId', schema: ID_SCHEMA })
  @ApiConsumes(ENVELOPE_CONTENT_TYPE)
  @ApiBody({ description: 'The envelope', schema: { type: 'string', format: 'binary' } })
  @ApiResponse({ status: 204, description: 'Stored' })
  @ApiResponse({ status: 400, description: 'Malformed id, content type or envelope' })
  @ApiResponse({ status: 401, description: UNAUTHORIZED })
  @ApiResponse({ status: 403, description: ROOM_FULL })
  @ApiResponse({ status: 409, description: STALE_SEQUENCE })
  @ApiResponse({ status: 410, description: MEMBER_LEFT })
  @ApiResponse({ status: 413, description: 'The body is over 128 KiB' })
  async putBlob(@Req() request: Request<MemberParams>): Promise<void> {
    const envelope = await readEnvelope(request);
    const result = await this.rooms.storeBlob({ ...parseMemberKey(request.params), ...envelope });
    if (result === 'room-full') throw new ForbiddenException(ROOM_FULL);
    if (result === 'stale-sequence') throw new ConflictException(STALE_SEQUENCE);
    if (result === 'member-left') throw new GoneException(MEMBER_LEFT);
  }

  @Delete('members/:memberId')
  @UseGuards(MemberGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({ summary: "Leave the room: delete the member's blob and refuse later uploads" })
  @ApiBearerAuth()
  @ApiParam({ name: 'memberId', schema: ID_SCHEMA })
  @ApiResponse({ status: 204, description: 'Left, also when repeated or nothing was stored' })
  @ApiResponse({ status: 400, description: 'Malformed id' })
  @ApiResponse({ status: 401, description: UNAUTHORIZED })
  deleteBlob(@Req() request: Request<MemberParams>): Promise<void> {
    return this.rooms.leaveRoom(parseMemberKey(request.params));
  }
}
