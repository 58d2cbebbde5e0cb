import { homeApi } from '@hiring/shared/home';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { HomeService } from './home.service';

@Controller()
export class HomeController {
  constructor(private readonly home: HomeService) {}

  @Route(homeApi.read)
  read({ caller }: Call<typeof homeApi.read>): Reply<typeof homeApi.read> {
    return this.home.read(caller);
  }
}
