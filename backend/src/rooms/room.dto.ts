/** The response body of a room fetch. */
import { ApiProperty } from '@nestjs/swagger';
import { ID_SCHEMA } from './ids';

class BlobDto {
  @ApiProperty({ pattern: ID_SCHEMA.pattern })
  readonly memberId: string;

  @ApiProperty({ format: 'byte', description: 'The envelope as uploaded, in base64.' })
  readonly ciphertext: string;

  constructor(memberId: Buffer, ciphertext: Buffer) {
    this.memberId = memberId.toString('hex');
    this.ciphertext = ciphertext.toString('base64');
  }
}

export class RoomDto {
  @ApiProperty({ type: [BlobDto], description: 'The live blobs, in member id order.' })
  readonly blobs: BlobDto[];

  constructor(rows: { memberId: Buffer; ciphertext: Buffer }[]) {
    this.blobs = rows.map(({ memberId, ciphertext }) => new BlobDto(memberId, ciphertext));
  }
}
