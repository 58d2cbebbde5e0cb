import { analyticsApi as api } from '@hiring/shared/analytics';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { AnalyticsService } from './analytics.service';

@Controller()
export class AnalyticsController {
  constructor(private readonly analytics: AnalyticsService) {}

  @Route(api.read)
  read({ caller, query }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.analytics.read(caller, query);
  }
}
