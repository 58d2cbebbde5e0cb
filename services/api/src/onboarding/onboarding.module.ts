import { Module } from '@nestjs/common';
import { OnboardingUpkeep } from './onboarding-upkeep';
import { OnboardingController } from './onboarding.controller';
import { OnboardingService } from './onboarding.service';
import { TasksService } from './tasks.service';

@Module({
  controllers: [OnboardingController],
  providers: [OnboardingService, TasksService, OnboardingUpkeep],
})
export class OnboardingModule {}
