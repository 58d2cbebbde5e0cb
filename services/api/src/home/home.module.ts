import { Global, Module } from '@nestjs/common';
import { HomeController } from './home.controller';
import { HomeService } from './home.service';

@Global()
@Module({ controllers: [HomeController], providers: [HomeService], exports: [HomeService] })
export class HomeModule {}
