/** The room routes and the job that deletes expired rows. */
import { Module } from '@nestjs/common';
import { DatabaseModule } from '../database/database.module';
import { ExpiryService } from './expiry.service';
import { RoomsController } from './rooms.controller';
import { RoomsService } from './rooms.service';

@Module({
  imports: [DatabaseModule],
  controllers: [RoomsController],
  providers: [RoomsService, ExpiryService],
})
export class RoomsModule {}
