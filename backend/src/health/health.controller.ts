/** The two health routes. */
import { Controller, Get } from '@nestjs/common';
import {
  ApiOkResponse,
  ApiOperation,
  ApiProperty,
  ApiServiceUnavailableResponse,
  ApiTags,
} from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { ApiRateLimitResponse } from '../common/openapi';
import { HealthService } from './health.service';

class HealthDto {
  @ApiProperty({ type: String, enum: ['ok'] })
  readonly status = 'ok';
}

@ApiTags('Health')
@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  // A supervisor would restart a healthy process on a 429.
  @SkipThrottle()
  @ApiOperation({ summary: 'Liveness' })
  @ApiOkResponse({ description: 'The process is alive.', type: HealthDto })
  getLiveness(): HealthDto {
    return new HealthDto();
  }

  @Get('ready')
  @ApiOperation({ summary: 'Readiness' })
  @ApiOkResponse({ description: 'The database answers and is migrated.', type: HealthDto })
  @ApiRateLimitResponse()
  @ApiServiceUnavailableResponse({ description: 'The database is unavailable or not migrated.' })
  async getReadiness(): Promise<HealthDto> {
    await this.health.assertReady();
    return new HealthDto();
  }
}
